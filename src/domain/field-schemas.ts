import * as z from 'zod';
import { countCodePoints } from './text';
import { ValidationError, type ValidationIssue } from './validation-error';

/** Options for `refine` that make `parseRecord` report `issue` when the refinement fails. */
export function reportIssue(issue: ValidationIssue): { params: ValidationIssue; path: string[] } {
  return { params: issue, path: issue.field ? [issue.field] : [] };
}

/** Trimmed, NFC-normalized text of at most `maxLength` code points. */
export function createTextSchema(maxLength: number): z.ZodString {
  // text.length is an upper bound for the code point count, and is much cheaper.
  const isWithinLimit = (text: string): boolean => text.length <= maxLength || countCodePoints(text) <= maxLength;
  return z
    .string()
    .trim()
    .normalize('NFC')
    .refine(isWithinLimit, reportIssue({ code: 'TOO_LONG', params: { maxLength } }));
}

export function createNameSchema(maxLength: number): z.ZodString {
  return createTextSchema(maxLength).refine((name) => name !== '', reportIssue({ code: 'REQUIRED' }));
}

/** Text that is stored as `null` when it is blank. */
export function createOptionalTextSchema(maxLength: number): z.ZodType<string | null, string | null> {
  return createTextSchema(maxLength)
    .transform((text) => text || null)
    .nullable();
}

function toValidationIssue(zodIssue: z.core.$ZodIssue): ValidationIssue {
  const field = zodIssue.path.join('.');
  return zodIssue.code === 'custom'
    ? { ...(zodIssue.params as ValidationIssue), field }
    : { code: 'INVALID_VALUE', field };
}

/** Parses `input`, or throws a `ValidationError` with one issue for each invalid field. */
export function parseRecord<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const issues = result.error.issues.map(toValidationIssue);
  throw new ValidationError(issues[0] ?? { code: 'INVALID_VALUE' }, issues.slice(1));
}
