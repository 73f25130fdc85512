export const MAX_CHILD_NAME_LENGTH = 30;
export const MAX_SUBJECT_NAME_LENGTH = 40;
export const MAX_TIMETABLE_NAME_LENGTH = 40;
export const MAX_DATE_RANGE_LABEL_LENGTH = 40;
export const MAX_LOCATION_LENGTH = 60;
export const MAX_NOTE_LENGTH = 200;
export const MAX_PICKUP_PERSON_LENGTH = 30;

export const MAX_BLOCK_COUNT = 2000;
/** Android cannot read a stored value above about 2 MB. */
export const MAX_STORED_VALUE_BYTES = 1_500_000;
export const MAX_BACKUP_FILE_BYTES = 4_000_000;
