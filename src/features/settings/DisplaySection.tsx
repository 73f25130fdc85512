import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { WEEK_STARTS } from '@/domain/weekdays';
import { useErrorToast } from '@/shared/hooks/use-error-toast';
import { useFormatters } from '@/shared/i18n/FormattersProvider';
import { SegmentedControl } from '@/shared/ui/SegmentedControl';
import { Text } from '@/shared/ui/Text';
import { useActions, useAppData } from '@/store/store-context';
import { Section } from './Section';

function SegmentedRow<Value>(props: ComponentProps<typeof SegmentedControl<Value>>): ReactNode {
  return (
    <View style={styles.row}>
      <Text style={styles.label}>{props.label}</Text>
      <SegmentedControl {...props} />
    </View>
  );
}

export function DisplaySection(): ReactNode {
  const { t } = useTranslation();
  const { formatWeekday } = useFormatters();
  const actions = useActions();
  const showErrorToast = useErrorToast();
  const settings = useAppData((appData) => appData.settings);

  return (
    <Section title={t('settings.display')}>
      <SegmentedRow
        label={t('settings.time')}
        options={[
          { value: false, label: t('settings.twelveHour') },
          { value: true, label: t('settings.twentyFourHour') },
        ]}
        value={settings.use24h}
        onChange={(use24h) => actions.updateSettings({ use24h }).catch(showErrorToast)}
      />
      <SegmentedRow
        label={t('settings.weekStart')}
        options={WEEK_STARTS.map((weekday) => ({ value: weekday, label: formatWeekday(weekday, 'abbreviated') }))}
        value={settings.weekStart}
        onChange={(weekStart) => actions.updateSettings({ weekStart }).catch(showErrorToast)}
      />
    </Section>
  );
}

const styles = StyleSheet.create({
  label: { paddingVertical: 8 },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingVertical: 4,
  },
});
