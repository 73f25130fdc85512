/** Tests a native module's rejection, which on iOS can be a plain object instead of an `Error`. */
export function hasErrorCode(error: unknown, codes: string[]): boolean {
  return typeof error === 'object' && error !== null && 'code' in error && codes.includes(String(error.code));
}
