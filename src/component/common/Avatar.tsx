import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { radius, useTheme } from './theme';

interface Props {
  name: string;
  size?: number;
}

function getInitials(name: string): string {
  // Array.from splits by code point, so a character outside the BMP stays whole.
  const [first = '', ...others] = name
    .trim()
    .split(/\s+/)
    .map((word) => Array.from(word)[0]);
  return (first + (others.pop() ?? '')).toUpperCase();
}

export function Avatar({ name, size = 40 }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      aria-hidden
      style={[
        styles.circle,
        { width: size, height: size, backgroundColor: colors.accentBackground },
      ]}
    >
      <Text
        variant="label"
        tone="accent"
        allowFontScaling={false}
        style={{ fontSize: size * 0.35, lineHeight: size / 2 }}
      >
        {getInitials(name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
});
