import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { SettingsScreen } from '@/features/settings/SettingsScreen';
import { TimetablesScreen } from '@/features/timetables/TimetablesScreen';
import { TodayScreen } from '@/features/today/TodayScreen';
import type { TabParamList } from '@/shared/navigation';
import { MAX_CONTENT_WIDTH } from '@/shared/theme/metrics';
import { useTheme } from '@/shared/theme/theme-context';
import { Icon } from '@/shared/ui/Icon';
import { Text } from '@/shared/ui/Text';
import { Touchable } from '@/shared/ui/Touchable';
import { FamilyScreen } from './FamilyScreen';

const Tab = createBottomTabNavigator<TabParamList>();

/** VoiceOver has no trait for `tab`. */
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

const TAB_ITEMS = [
  { name: 'Today', icon: 'today' },
  { name: 'Timetables', icon: 'week' },
  { name: 'Family', icon: 'family' },
  { name: 'Settings', icon: 'settings' },
] as const;

function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.bar,
        { backgroundColor: colors.background, borderColor: colors.border, paddingBottom: insets.bottom },
      ]}
    >
      <View role="tablist" style={styles.tabs}>
        {TAB_ITEMS.map(({ name, icon }) => {
          const isSelected = state.routes[state.index]?.name === name;
          const color = isSelected ? 'text' : 'textSecondary';
          return (
            <Touchable
              key={name}
              role={TAB_ROLE}
              aria-selected={isSelected}
              accessibilityShowsLargeContentViewer
              accessibilityLargeContentTitle={t(`tabs.${name}`)}
              onPress={() => navigation.navigate(name)}
              style={styles.tab}
            >
              <Icon name={isSelected ? `${icon}Filled` : icon} size={26} color={color} />
              <Text
                variant={isSelected ? 'smallStrong' : 'small'}
                color={color}
                allowFontScaling={false}
                style={styles.label}
              >
                {t(`tabs.${name}`)}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

export function TabNavigator(): ReactNode {
  return (
    <Tab.Navigator tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Today" component={TodayScreen} />
      <Tab.Screen name="Timetables" component={TimetablesScreen} />
      <Tab.Screen name="Family" component={FamilyScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({
  bar: { alignItems: 'center', borderTopWidth: 1 },
  tabs: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, flexDirection: 'row' },
  tab: { flex: 1, alignItems: 'center', gap: 1, paddingTop: 7, paddingBottom: 5 },
  // The longest label is wider than its tab on a 320-point screen, and its neighbors leave room for it.
  label: { alignSelf: 'stretch', marginHorizontal: -14, textAlign: 'center', pointerEvents: 'none' },
});
