import { useNavigation } from '@react-navigation/native';
import type { ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_CONTENT_WIDTH, MIN_TOUCH_SIZE, SCREEN_PADDING } from '@/shared/theme/metrics';
import { useTheme } from '@/shared/theme/theme-context';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { ToastHost } from './Toast';

/** The page background, inset by the top and side safe areas. */
export function ScreenBackground({ children }: { children: ReactNode }): ReactNode {
  const { colors } = useTheme();
  const { top, left, right } = useSafeAreaInsets();
  const insetStyle = { paddingTop: top, paddingLeft: left, paddingRight: right };
  return <View style={[styles.fill, insetStyle, { backgroundColor: colors.background }]}>{children}</View>;
}

interface TabScreenLayoutProps {
  title: string;
  subtitle?: string;
  action?: ReactNode;
  children: ReactNode;
}

/** A tab's page, with a large title. */
export function TabScreen({ title, subtitle, action, children }: TabScreenLayoutProps): ReactNode {
  return (
    <ScreenBackground>
      <View style={[styles.column, styles.tabHeader]}>
        <View style={styles.tabTitles}>
          <Text role="heading" variant="screenTitle" isScaleCapped>
            {title}
          </Text>
          {subtitle !== undefined && (
            <Text color="textSecondary" isScaleCapped>
              {subtitle}
            </Text>
          )}
        </View>
        {action}
      </View>
      {children}
      <ToastHost />
    </ScreenBackground>
  );
}

interface StackScreenProps {
  title: string;
  /** At most two icon buttons. */
  actions?: ReactNode;
  /** Floats over the bottom of the content, below any toast. */
  floatingControls?: ReactNode;
  children: ReactNode;
}

/** A pushed page, with Back and a centered title. */
export function StackScreen({ title, actions, floatingControls, children }: StackScreenProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const sideStyle = { width: (actions ? 2 : 1) * MIN_TOUCH_SIZE };
  return (
    <ScreenBackground>
      <View style={styles.appBar}>
        <View style={sideStyle}>
          <IconButton icon="chevronLeft" label={t('common.back')} onPress={navigation.goBack} />
        </View>
        <Text role="heading" variant="title" numberOfLines={1} isScaleCapped style={styles.appBarTitle}>
          {title}
        </Text>
        <View style={[sideStyle, styles.appBarActions]}>{actions}</View>
      </View>
      {children}
      <ToastHost bottomOffset={insets.bottom}>{floatingControls}</ToastHost>
    </ScreenBackground>
  );
}

/** A screen's scrolling content, in a column of readable width. */
export function ScreenScrollView({ ref, children }: { ref?: Ref<ScrollView>; children: ReactNode }): ReactNode {
  return (
    <ScrollView ref={ref} contentContainerStyle={[styles.column, styles.scrollContent]}>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { alignSelf: 'center', width: '100%', maxWidth: MAX_CONTENT_WIDTH, paddingHorizontal: SCREEN_PADDING },
  tabHeader: { minHeight: 64, flexDirection: 'row', alignItems: 'center', gap: 8, paddingTop: 12, paddingBottom: 8 },
  tabTitles: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 10 },
  appBar: { minHeight: 52, flexDirection: 'row', alignItems: 'center', paddingHorizontal: 6 },
  appBarActions: { flexDirection: 'row', justifyContent: 'flex-end' },
  appBarTitle: { flex: 1, textAlign: 'center' },
  scrollContent: { flexGrow: 1, gap: 12, paddingTop: 4, paddingBottom: 24 },
});
