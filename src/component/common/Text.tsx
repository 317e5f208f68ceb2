import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { fontFamily, useTheme, type Colors, type Tone } from './theme';

type TextTone = Tone | 'secondary' | 'onCard' | 'onCardSecondary';

interface Props extends TextProps {
  variant?: keyof typeof variantStyles;
  tone?: TextTone;
  /** Replaces the weight of `variant`. */
  weight?: keyof typeof fontFamily;
  align?: 'center' | 'right';
}

/** Titles start large, so they grow less, as the platforms' own titles do. */
const MAX_TITLE_MULTIPLIER = 1.5;

function getTextColor(colors: Colors, tone: TextTone | undefined): string {
  if (tone === undefined) return colors.text;
  if (tone === 'secondary') return colors.textSecondary;
  if (tone === 'onCard' || tone === 'onCardSecondary') return colors[tone];
  return colors.tone[tone].text;
}

export function Text({
  variant = 'body',
  tone,
  weight,
  align,
  style,
  ...textProps
}: Props): ReactElement {
  const { colors } = useTheme();
  const isTitle = variant === 'title' || variant === 'heading';
  return (
    <NativeText
      maxFontSizeMultiplier={isTitle ? MAX_TITLE_MULTIPLIER : undefined}
      {...textProps}
      style={[
        variantStyles[variant],
        { color: getTextColor(colors, tone) },
        weight && { fontFamily: fontFamily[weight] },
        align && { textAlign: align },
        style,
      ]}
    />
  );
}

const variantStyles = StyleSheet.create({
  title: { fontFamily: fontFamily.bold, fontSize: 28, lineHeight: 34, letterSpacing: -1 },
  heading: { fontFamily: fontFamily.bold, fontSize: 22, lineHeight: 28, letterSpacing: -0.7 },
  rowTitle: { fontFamily: fontFamily.semiBold, fontSize: 16, lineHeight: 21, letterSpacing: -0.1 },
  body: { fontFamily: fontFamily.regular, fontSize: 15, lineHeight: 20 },
  caption: { fontFamily: fontFamily.regular, fontSize: 13, lineHeight: 18 },
  label: { fontFamily: fontFamily.semiBold, fontSize: 13, lineHeight: 18 },
});
