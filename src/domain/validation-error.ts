export type ValidationCode =
  | 'REQUIRED'
  | 'TOO_LONG'
  | 'INVALID_VALUE'
  | 'DUPLICATE_ID'
  | 'DUPLICATE_SUBJECT'
  | 'UNKNOWN_CHILD'
  | 'UNKNOWN_SUBJECT'
  | 'UNKNOWN_TIMETABLE'
  | 'NO_WEEKDAY'
  | 'WEEKDAY_DISABLED'
  | 'DAY_RANGE_TOO_SHORT'
  | 'DATE_RANGE_REVERSED'
  | 'DURATION_TOO_SHORT'
  | 'OFF_STEP'
  | 'OUT_OF_RANGE'
  | 'OVERLAP'
  | 'EXACT_TIMES_IN_USE'
  | 'CONFIRMATION_REQUIRED'
  | 'BLOCK_LIMIT'
  | 'STORAGE_LIMIT'
  | 'BACKUP_LIMIT'
  | 'NOT_A_BACKUP'
  | 'INVALID_JSON'
  | 'NEWER_VERSION';

export interface ValidationIssue {
  code: ValidationCode;
  /** The input field at fault. Absent when the issue concerns the whole record. */
  field?: string;
  params?: Record<string, string | number>;
}

/** A broken domain rule. `issues` has one entry for each invalid field; `code` and `params` are those of the first. */
export class ValidationError extends Error {
  readonly code: ValidationCode;
  readonly params: ValidationIssue['params'];
  readonly issues: ValidationIssue[];

  constructor(firstIssue: ValidationIssue, otherIssues: ValidationIssue[] = []) {
    super(`Validation failed: ${JSON.stringify(firstIssue)}`);
    this.name = 'ValidationError';
    this.code = firstIssue.code;
    this.params = firstIssue.params;
    this.issues = [firstIssue, ...otherIssues];
  }
}

export function hasValidationCode(error: unknown, code: ValidationCode): boolean {
  return error instanceof ValidationError && error.code === code;
}
