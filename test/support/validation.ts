import { ValidationError } from '@/domain/validation-error';

/** The `ValidationError` that `action` throws, or `undefined` when it returns. Any other error is rethrown. */
export function catchValidationError(action) {
  try {
    action();
  } catch (error) {
    if (error instanceof ValidationError) return error;
    throw error;
  }
  return undefined;
}
