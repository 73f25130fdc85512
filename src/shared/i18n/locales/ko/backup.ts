export const backup = {
  save: '백업 저장',
  saved: '백업을 저장했어요',
  saveFailed: '백업을 저장하지 못했어요. 다시 시도해 주세요',
  saveTooLarge: '내용이 너무 많아 백업할 수 없어요',
  offer: '아직 백업하지 않았어요.',
  restore: '백업에서 복원',
  restoreTitle: '이 백업을 복원할까요?',
  restoreMessage: '{{date}}에 저장한 백업이에요.',
  replaceMessage: '{{date}}에 저장한 백업이에요. 지금 앱에 있는 내용은 모두 백업 내용으로 바뀌어요.',
  fileContents: '백업 파일',
  phoneContents: '지금 이 휴대폰',
  confirmRestore: '복원',
  restored: '백업을 복원했어요',
  remindersTitle: '알림을 켤까요?',
  remindersMessage: '복원한 수업 중에 알림을 설정한 수업이 있어요.',
  notNow: '나중에',
  refusals: {
    notBackup: {
      title: 'Weeknest 백업 파일이 아니에요',
      message: '이름이 ‘weeknest-backup’으로 시작하는 파일을 찾아보세요. 바뀐 내용은 없어요.',
    },
    damaged: {
      title: '손상된 백업이에요',
      message: '일부가 빠졌거나 변경됐어요. 다른 백업 파일로 시도해 보세요. 바뀐 내용은 없어요.',
    },
    newerVersion: {
      title: '최신 버전에서 만든 백업이에요',
      message: 'Weeknest를 업데이트한 뒤 다시 시도해 주세요. 바뀐 내용은 없어요.',
    },
    tooLarge: {
      title: '파일이 너무 커요',
      message: '백업은 수업 2,000개, 4MB까지 복원할 수 있어요. 바뀐 내용은 없어요.',
    },
    failed: {
      title: '파일을 복원하지 못했어요',
      message: '다운로드가 끝났는지, 저장 공간이 충분한지 확인해 주세요. 바뀐 내용은 없어요.',
    },
  },
} as const;

export const recovery = {
  unreadableTitle: '시간표를 열지 못했어요',
  unreadableMessage: '바뀌거나 삭제된 내용은 없어요. 다시 시도하거나 백업에서 복원해 주세요.',
  newerVersionTitle: 'Weeknest를 업데이트해 주세요',
  newerVersionMessage: '최신 버전에서 저장한 시간표예요. 업데이트하면 그대로 열려요.',
  retry: '다시 시도',
  retryFailed: '아직 열 수 없어요',
  shareRawData: '원본 데이터 공유',
  shareFailed: '데이터를 공유하지 못했어요. 다시 시도해 주세요',
  crashTitle: '문제가 생겼어요',
  crashMessage: '시간표는 안전하게 저장되어 있어요.',
} as const;
