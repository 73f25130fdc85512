import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_CONTENT_WIDTH, SCREEN_PADDING } from '@/shared/theme/metrics';
import { DisclosureRow } from '@/shared/ui/DisclosureRow';
import { StackScreen } from '@/shared/ui/Screen';
import { Text } from '@/shared/ui/Text';
import LICENSES from './licenses.json';

const INITIAL_ROW_COUNT = 20;

export function LicensesScreen(): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [expandedName, setExpandedName] = useState<string | null>(null);
  return (
    <StackScreen title={t('about.licenses')}>
      <FlatList
        data={LICENSES.packages}
        keyExtractor={(item) => item.name}
        initialNumToRender={INITIAL_ROW_COUNT}
        contentContainerStyle={[styles.list, { paddingBottom: insets.bottom }]}
        renderItem={({ item: { name, license, copyright, textIndex } }) => (
          <DisclosureRow
            label={name}
            value={license}
            isExpanded={name === expandedName}
            onToggle={() => setExpandedName(name === expandedName ? null : name)}
          >
            <Text variant="label">{copyright}</Text>
            <Text variant="caption" color="textSecondary">
              {LICENSES.texts[textIndex]}
            </Text>
          </DisclosureRow>
        )}
      />
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  list: { alignSelf: 'center', width: '100%', maxWidth: MAX_CONTENT_WIDTH, paddingHorizontal: SCREEN_PADDING },
});
