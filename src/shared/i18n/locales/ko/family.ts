export const children = {
  title: '아이',
  add: '아이 추가',
  edit: '아이 정보 수정',
  emptyTitle: '아직 등록한 아이가 없어요',
  emptyMessage: '한 번만 등록하면 모든 시간표에서 선택할 수 있어요.',
  duplicateTitle: '‘{{name}}’ 이름이 이미 있어요',
  duplicateMessage: '이름이 같으면 색상으로만 구분돼요.',
  saveAnyway: '그대로 저장',
  deleteTitle: '‘{{name}}’ 정보를 삭제할까요?',
  deleteMessage_other: '{{timetables}}에 있는 수업 {{count}}개도 함께 삭제돼요.',
} as const;

export const subjects = {
  title: '과목',
  add: '과목 추가',
  edit: '과목 수정',
  namePlaceholder: '수학, 피아노, 수영…',
  emptyTitle: '아직 과목이 없어요',
  emptyMessage: '여기서 추가하거나 시간표를 채우면서 만들 수 있어요.',
  deleteTitle: '‘{{name}}’ 과목을 삭제할까요?',
  deleteMessage_other: '{{timetables}}에 있는 수업 {{count}}개도 함께 삭제돼요.',
} as const;
