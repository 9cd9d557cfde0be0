import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import { MAX_CONTENT_WIDTH, SPACING } from '@/lib/constants/layout';
import { useColors } from '@/lib/hooks/useColors';

const TABS: { routeName: string; label: string; icon: IconName; selectedIcon: IconName }[] = [
  { routeName: 'index', label: 'Today', icon: 'sunny-outline', selectedIcon: 'sunny' },
  { routeName: 'history', label: 'History', icon: 'calendar-outline', selectedIcon: 'calendar' },
  {
    routeName: 'insights',
    label: 'Insights',
    icon: 'stats-chart-outline',
    selectedIcon: 'stats-chart',
  },
];

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const colors = useColors();
  const selectedRouteName = state.routes[state.index]?.name;

  function selectTab(routeName: string): void {
    // `useScrollToTop` listens for this event.
    const target = state.routes.find((route) => route.name === routeName)?.key;
    navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
    navigation.navigate(routeName);
  }

  return (
    <View
      role="navigation"
      style={[
        styles.bar,
        {
          backgroundColor: colors.screenBackground,
          borderColor: colors.divider,
          paddingBottom: insets.bottom,
        },
      ]}
    >
      <View role="tablist" style={styles.tabs}>
        {TABS.map(({ routeName, label, icon, selectedIcon }) => {
          const isSelected = routeName === selectedRouteName;
          const color = isSelected ? 'actionBackground' : 'secondaryText';
          return (
            <Touchable
              key={routeName}
              // iOS has no trait for a tab.
              role={Platform.OS === 'ios' ? 'button' : 'tab'}
              aria-label={label}
              aria-selected={isSelected}
              onPress={() => selectTab(routeName)}
              style={styles.tab}
            >
              <Icon name={isSelected ? selectedIcon : icon} size={24} color={color} />
              <Typography variant="caption" weight="medium" color={color} isCompact>
                {label}
              </Typography>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1, alignItems: 'center' },
  tabs: { flexDirection: 'row', width: '100%', maxWidth: MAX_CONTENT_WIDTH },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: SPACING.sm },
});
