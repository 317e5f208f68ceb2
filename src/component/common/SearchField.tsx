import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { StyleSheet, TextInput, View, type StyleProp, type ViewStyle } from 'react-native';
import { fieldStyles, getFieldBoxStyle } from './fieldStyles';
import { IconButton } from './IconButton';
import { spacing, useTheme } from './theme';

interface Props {
  value: string;
  onChangeText(text: string): void;
  /** Also the accessibility label. */
  placeholder: string;
  autoFocus?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function SearchField({ style, ...inputProps }: Props): ReactElement {
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View
      style={[
        fieldStyles.box,
        styles.box,
        getFieldBoxStyle(colors, { isFocused, isInvalid: false }),
        style,
      ]}
    >
      <Search size={18} color={colors.textSecondary} />
      <TextInput
        {...inputProps}
        role="searchbox"
        aria-label={inputProps.placeholder}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        placeholderTextColor={colors.textSecondary}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[fieldStyles.value, fieldStyles.input, styles.input, { color: colors.text }]}
      />
      {inputProps.value !== '' && (
        <IconButton
          variant="plain"
          icon={X}
          label="Clear search"
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { minHeight: 46, paddingLeft: 14 },
  input: { paddingHorizontal: spacing.sm, paddingVertical: spacing.sm },
});
