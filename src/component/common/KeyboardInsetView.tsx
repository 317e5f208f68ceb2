import { useState, type ReactElement, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { spacing } from './theme';
import { useKeyboardTop } from './useKeyboardTop';

interface Props {
  /** The bottom safe area that `children` already pad, in points. */
  bottomInset: number;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/**
 * Pads the part of itself that the keyboard covers. Its top edge must be the top of the window.
 * `KeyboardAvoidingView` ignores a keyboard that was open before it mounted, as it is when a sheet
 * takes the focus from a form.
 */
export function KeyboardInsetView({ bottomInset, style, children }: Props): ReactElement {
  const keyboardTop = useKeyboardTop();
  const [height, setHeight] = useState(0);
  const coveredHeight = keyboardTop === null ? 0 : height - keyboardTop;
  // The keyboard covers the bottom safe area, so that part of the padding goes under it.
  const paddingBottom = Math.max(coveredHeight - Math.max(bottomInset - spacing.lg, 0), 0);
  return (
    <View
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      style={[style, { paddingBottom }]}
    >
      {children}
    </View>
  );
}
