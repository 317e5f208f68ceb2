import { StyleSheet, type ViewStyle } from 'react-native';
import { fontFamily, radius, type Colors } from './theme';

export const fieldStyles = StyleSheet.create({
  field: { gap: 6 },
  box: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderRadius: radius.field,
  },
  value: {
    flex: 1,
    minWidth: 0,
    paddingHorizontal: 14,
    paddingVertical: 12,
    fontFamily: fontFamily.regular,
    fontSize: 16,
  },
  // The box around the input draws the focus indicator.
  input: { alignSelf: 'stretch', outlineStyle: 'solid', outlineWidth: 0 },
});

/** Returns the colours of a field's box. An outline thickens the border without moving the text. */
export function getFieldBoxStyle(
  colors: Colors,
  { isFocused, isInvalid }: { isFocused: boolean; isInvalid: boolean },
): ViewStyle {
  const validColor = isFocused ? colors.accent : colors.inputBorder;
  const borderColor = isInvalid ? colors.tone.expired.text : validColor;
  return {
    backgroundColor: colors.surface,
    borderColor,
    outlineColor: borderColor,
    outlineStyle: 'solid',
    outlineWidth: isFocused || isInvalid ? 1 : 0,
  };
}
