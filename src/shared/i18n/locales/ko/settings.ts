export const settings = {
  display: '화면',
  time: '시간 표시',
  twelveHour: '12시간',
  twentyFourHour: '24시간',
  weekStart: '한 주의 시작',
  yourData: '내 데이터',
  privacy: '모든 내용은 이 휴대폰에만 저장돼요. 계정이 필요 없고 인터넷도 쓰지 않아요.',
  deleteAll: '모든 데이터 삭제',
  deleteAllTitle: '모든 데이터를 삭제할까요?',
  deleteAllMessage: '이 휴대폰의 아이 정보, 과목, 시간표, 알림이 모두 삭제되고 되돌릴 수 없어요.',
  deleteAllWord: '삭제',
  deletedAll: '모든 데이터를 삭제했어요',
} as const;

export const reminders = {
  title: '알림',
  class: '{{time}}에 {{childName}} {{subjectName}} 수업이 있어요',
  pickup: '{{time}}에 {{subjectName}} 수업이 끝나요. {{childName}} 픽업을 준비하세요',
  openApp: '알림을 계속 받으려면 Weeknest를 한 번 열어 주세요',
  next: '다음 알림: {{date}} {{time}}',
  noneUpcoming: '예정된 알림이 없어요. 수업을 열어 알림을 추가해 보세요.',
  permissionDenied: '휴대폰 설정에서 Weeknest 알림이 꺼져 있어요.',
  exactAlarmsDenied: '‘알람 및 리마인더’를 허용하지 않으면 알림이 늦을 수 있어요.',
  openSettings: '설정 열기',
  turnedOff: '알림이 꺼져 있어요.',
  turnOn: '켜기',
  overLimit:
    '알림 {{requestedCount}}개 중 가까운 {{scheduledCount}}개만 예약돼요. 며칠에 한 번 앱을 열면 나머지도 이어서 예약돼요.',
  schedulingFailed: '일부 알림을 예약하지 못했어요',
  schedulingFailedDetail: '수업은 저장됐어요. 알림은 다시 예약해 볼게요.',
} as const;

export const about = {
  title: 'Weeknest 정보',
  appName: 'Weeknest',
  version: '버전 {{version}}',
  privacyTitle: '우리 가족 일정은 우리만 봐요',
  privacy:
    'Weeknest에는 계정도, 광고도, 추적도 없고 인터넷을 쓰지 않아요. 입력한 내용은 시간표 이미지나 백업을 직접 공유할 때만 휴대폰 밖으로 나가요.',
  licenses: '오픈소스 라이선스',
} as const;
