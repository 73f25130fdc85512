import { useTranslation } from 'react-i18next';
import { describeError } from '@/shared/forms/error-messages';
import { useFormatters } from '@/shared/i18n/FormattersProvider';
import { useToast } from '@/shared/ui/ToastProvider';

/** Returns the rejection handler for a store action that no form is open for. */
export function useErrorToast(): (error: unknown) => void {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { showToast } = useToast();
  return (error) => showToast(describeError(error, t, formatters));
}
