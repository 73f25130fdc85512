import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useRestoreBackup } from '@/shared/hooks/use-restore-backup';
import { Button } from '@/shared/ui/Button';
import { Card } from '@/shared/ui/Card';
import { EmptyState } from '@/shared/ui/EmptyState';
import { Icon } from '@/shared/ui/Icon';
import { ScreenScrollView } from '@/shared/ui/Screen';
import { Text } from '@/shared/ui/Text';

export function WelcomeCard({ onAddChild }: { onAddChild: () => void }): ReactNode {
  const { t } = useTranslation();
  const restoreBackup = useRestoreBackup();
  return (
    <ScreenScrollView>
      <View style={styles.content}>
        <Card>
          <EmptyState illustration="birds" title={t('today.welcomeTitle')} message={t('today.welcomeMessage')}>
            <Button icon="add" label={t('children.add')} onPress={onAddChild} />
          </EmptyState>
        </Card>
        <View style={styles.privacy}>
          <Icon name="lock" size={16} color="textSecondary" />
          <Text variant="caption" color="textSecondary" style={styles.privacyText}>
            {t('today.welcomePrivacy')}
          </Text>
        </View>
        <Button variant="text" size="small" label={t('backup.restore')} onPress={restoreBackup} />
      </View>
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: 8 },
  privacy: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 4, marginTop: 8 },
  privacyText: { flexShrink: 1 },
});
