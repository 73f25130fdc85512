import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { RootScreenProps } from '@/shared/navigation';
import { Card } from '@/shared/ui/Card';
import { ListRow } from '@/shared/ui/ListRow';
import { NestIllustration } from '@/shared/ui/NestIllustration';
import { ScreenScrollView, StackScreen } from '@/shared/ui/Screen';
import { Text } from '@/shared/ui/Text';
import { APP_VERSION } from './app-version';

export function AboutScreen({ navigation }: RootScreenProps<'About'>): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <StackScreen title={t('about.title')}>
      <ScreenScrollView>
        <View style={styles.identity}>
          <NestIllustration variant="birds" width={140} />
          <Text variant="heading">{t('about.appName')}</Text>
          <Text color="textSecondary">{t('about.version', { version: APP_VERSION })}</Text>
        </View>
        <Card>
          <View style={styles.privacy}>
            <Text role="heading" variant="button">
              {t('about.privacyTitle')}
            </Text>
            <Text color="textSecondary">{t('about.privacy')}</Text>
          </View>
        </Card>
        <Card>
          <ListRow label={t('about.licenses')} onPress={() => navigation.navigate('Licenses')} />
        </Card>
        <View style={{ height: insets.bottom }} />
      </ScreenScrollView>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', gap: 2, paddingVertical: 20 },
  privacy: { gap: 4, paddingVertical: 16 },
});
