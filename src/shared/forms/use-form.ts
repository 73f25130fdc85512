import isDeepEqual from 'fast-deep-equal';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ValidationError } from '@/domain/validation-error';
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

/** Holds a form's values. The domain validates them when they are submitted. */
export function useForm<Values extends object>(createInitialValues: () => Values): Form<Values> {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const runExclusiveTask = useExclusiveTask();
  const [cleanValues, setCleanValues] = useState(createInitialValues);
  const [values, setValues] = useState(cleanValues);
  const [error, setError] = useState<unknown>();

  const issues = error instanceof ValidationError ? error.issues : [];
  const fieldIssues = issues.filter((issue) => issue.field !== undefined && issue.field in values);

  return {
    values,
    hasChanges: !isDeepEqual(values, cleanValues),
    fieldErrors: Object.fromEntries(
      fieldIssues.map((issue) => [issue.field, describeIssue(issue, t, formatters).text]),
    ),
    formError: error !== undefined && fieldIssues.length === 0 ? describeError(error, t, formatters) : undefined,
    updateValues: (changes) => {
      setValues((currentValues) => ({
        ...currentValues,
        ...(typeof changes === 'function' ? changes(currentValues) : changes),
      }));
      setError(undefined);
    },
    resetValues: (nextValues) => {
      setCleanValues(nextValues);
      setValues(nextValues);
      setError(undefined);
    },
    createSubmitHandler:
      (task) =>
      (...args) => {
        setError(undefined);
        runExclusiveTask(() => task(...args)).catch(setError);
      },
  };
}
