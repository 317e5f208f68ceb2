import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { useTheme } from './theme';

export function LanyardIllustration({ size = 230 }: { size?: number }): ReactElement {
  const { colors, isDark } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 230 230">
        <Circle
          cx={115}
          cy={121}
          r={106}
          fill={isDark ? colors.surface : colors.accentBackground}
        />
        <Rect
          x={44}
          y={88}
          width={104}
          height={128}
          rx={16}
          transform="rotate(-9 96 152)"
          fill={isDark ? colors.surfaceMuted : colors.surface}
          stroke={colors.border}
        />
        <Path
          d="M73 11 109 69M157 11 121 69"
          stroke={colors.accent}
          strokeWidth={14}
          strokeLinecap="round"
        />
        <Rect x={61} y={79} width={110} height={134} rx={16} fill={colors.card} />
        <Rect x={99} y={89} width={34} height={7} rx={3.5} fill={colors.onCardSecondary} />
        <Rect x={109.5} y={67} width={11} height={27} rx={5} fill={colors.inputBorder} />
        <Circle cx={116} cy={131} r={18} fill={colors.onCardMuted} />
        <Rect x={83} y={161} width={66} height={8} rx={4} fill={colors.onCard} />
        <Rect x={93} y={177} width={46} height={6} rx={3} fill={colors.onCardSecondary} />
        <Circle
          cx={171}
          cy={193}
          r={22}
          fill={colors.tone.ready.chart}
          stroke={colors.background}
          strokeWidth={5}
        />
        <Path
          d="m161 193 7 7 13-14"
          fill="none"
          stroke={colors.onAccent}
          strokeWidth={4.5}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
