import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

/**
 * Hides a route from screen readers while another is over it. A transparent modal leaves the route
 * beneath in the window, and iOS ignores the `aria-hidden` that the stack sets on a native screen.
 */
export function RouteLayout({ children }: { children: ReactNode }): ReactElement {
  const isFocused = useIsFocused();
  return (
    <View collapsable={false} aria-hidden={!isFocused} style={styles.route}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ route: { flex: 1 } });
