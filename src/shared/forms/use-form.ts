import isDeepEqual from 'fast-deep-equal';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ValidationError, type ValidationCode, type ValidationIssue } from '@/domain/validation-error';
import { useExclusiveTask } from '@/shared/hooks/use-exclusive-task';
import { useFormatters } from '@/shared/i18n/FormattersProvider';
import type { Message } from '@/shared/ui/Banner';
import { describeError, describeIssue } from './error-messages';

export interface Form<Values> {
  values: Values;
  hasChanges: boolean;
  fieldErrors: Partial<Record<keyof Values, string>>;
  /** A failure that belongs to no field, such as an overlap or a failed write. */
  formError: Message | undefined;
  /** Keeps its identity, so a field that passes a function instead of reading `values` need not render again. */
  updateValues(changes: Partial<Values> | ((values: Values) => Partial<Values>)): void;
  /** Starts over with `values`, which then count as unchanged. */
  resetValues(values: Values): void;
  /** Returns a handler that runs `task` unless one is running, and shows its rejection as the form's errors. */
  createSubmitHandler<Args extends unknown[]>(task: (...args: Args) => Promise<void>): (...args: Args) => void;
}

interface Failure<Values> {
  error: unknown;
  submittedValues: Values;
}

/** No other field can fix these. Any edit clears the rest. */
const SINGLE_FIELD_CODES: ValidationCode[] = ['REQUIRED', 'TOO_LONG', 'DUPLICATE_SUBJECT', 'NO_WEEKDAY'];

function listCurrentFieldIssues<Values extends object>(
  { error, submittedValues }: Failure<Values>,
  values: Values,
): ValidationIssue[] {
  if (!(error instanceof ValidationError)) return [];
  return error.issues.filter(({ code, field = '' }) => {
    const isFieldUnchanged =
      field in values && values[field as keyof Values] === submittedValues[field as keyof Values];
    return isFieldUnchanged && (values === submittedValues || SINGLE_FIELD_CODES.includes(code));
  });
}

/** Holds a form's values. The domain validates them when they are submitted. */
export function useForm<Values extends object>(createInitialValues: () => Values): Form<Values> {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const runExclusiveTask = useExclusiveTask();
  const [cleanValues, setCleanValues] = useState(createInitialValues);
  const [values, setValues] = useState(cleanValues);
  const [failure, setFailure] = useState<Failure<Values>>();

  const fieldIssues = failure ? listCurrentFieldIssues(failure, values) : [];
  const hasFormError = failure?.submittedValues === values && fieldIssues.length === 0;

  return {
    values,
    hasChanges: !isDeepEqual(values, cleanValues),
    fieldErrors: Object.fromEntries(
      fieldIssues.map((issue) => [issue.field, describeIssue(issue, t, formatters).text]),
    ),
    formError: hasFormError ? describeError(failure.error, t, formatters) : undefined,
    updateValues: (changes) => {
      setValues((currentValues) => ({
        ...currentValues,
        ...(typeof changes === 'function' ? changes(currentValues) : changes),
      }));
    },
    resetValues: (nextValues) => {
      setCleanValues(nextValues);
      setValues(nextValues);
      setFailure(undefined);
    },
    createSubmitHandler:
      (task) =>
      (...args) => {
        setFailure(undefined);
        runExclusiveTask(() => task(...args)).catch((error) => setFailure({ error, submittedValues: values }));
      },
  };
}
