import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import LayoutDashboard from 'lucide-react-native/icons/layout-dashboard';
import Settings from 'lucide-react-native/icons/settings';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { Platform, Pressable, StyleSheet, View } from 'react-native';
import { Text } from '../component/common/Text';
import { PRESSED_OPACITY, radius, spacing, useTheme } from '../component/common/theme';
import type { TabParams } from './routeTypes';

const TAB_ICONS: Record<keyof TabParams, LucideIcon> = {
  Dashboard: LayoutDashboard,
  Holders: Users,
  Templates: ClipboardList,
  Settings,
};

// iOS has no trait for the `tab` role, so VoiceOver would not announce the item as a control.
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

/** The bottom tabs, or the navigation rail of a wide tablet. */
export function TabBar(props: BottomTabBarProps & { isRail: boolean }): ReactElement {
  const { state, navigation, insets, isRail } = props;
  const { colors } = useTheme();
  const layoutStyle = isRail
    ? [styles.rail, { paddingTop: insets.top + spacing.lg }]
    : [
        styles.bar,
        { paddingBottom: Math.max(insets.bottom, spacing.xs), paddingRight: insets.right },
      ];

  return (
    <View
      role="tablist"
      style={[
        layoutStyle,
        { paddingLeft: insets.left, backgroundColor: colors.surface, borderColor: colors.border },
      ]}
    >
      {state.routes.map((route, index) => {
        const Icon = TAB_ICONS[route.name as keyof TabParams];
        const isSelected = index === state.index;
        const color = isSelected ? colors.accent : colors.textSecondary;
        return (
          <Pressable
            key={route.key}
            role={TAB_ROLE}
            aria-label={route.name}
            aria-selected={isSelected}
            onPress={() => navigation.navigate(route.name, route.params)}
            style={({ pressed }) => [
              isRail ? styles.railTab : styles.barTab,
              pressed && styles.pressed,
            ]}
          >
            <View
              style={[
                styles.icon,
                isRail && isSelected && { backgroundColor: colors.accentBackground },
              ]}
            >
              <Icon size={23} color={color} />
            </View>
            <Text weight="semiBold" maxFontSizeMultiplier={1.25} style={[styles.label, { color }]}>
              {route.name}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: 1, paddingTop: spacing.xs },
  barTab: { flex: 1, alignItems: 'center', paddingBottom: spacing.xs },
  rail: { gap: spacing.lg, borderRightWidth: 1 },
  railTab: { width: 84, alignItems: 'center', gap: spacing.xs },
  icon: {
    width: 52,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  label: { fontSize: 11, lineHeight: 14 },
  pressed: { opacity: PRESSED_OPACITY },
});
