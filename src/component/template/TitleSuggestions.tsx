import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { CommonTitle } from '../../domain/template/commonTitles';
import { normalizeText } from '../../domain/text/normalizeText';
import { selectCommonTitles } from '../../store/template/templateSelectors';
import { Chip } from '../common/Chip';
import { ChipRow } from '../common/ChipRow';
import { Text } from '../common/Text';
import { spacing } from '../common/theme';
import { useAppSelector } from '../hook/storeHooks';

const MAX_SUGGESTION_COUNT = 4;

interface Props {
  query: string;
  excludedTitles: readonly string[];
  onSelect(suggestion: CommonTitle): void;
}

/** Offers the titles of existing credentials, because a requirement links to them by title. */
export function TitleSuggestions({ query, excludedTitles, onSelect }: Props): ReactNode {
  const commonTitles = useAppSelector(selectCommonTitles);
  const queryKey = normalizeText(query);
  const excludedKeys = new Set([queryKey, ...excludedTitles.map(normalizeText)]);
  const suggestions = commonTitles
    .filter(({ key }) => key.includes(queryKey) && !excludedKeys.has(key))
    .slice(0, MAX_SUGGESTION_COUNT);
  if (suggestions.length === 0) return null;
  return (
    <View style={styles.container}>
      <Text variant="caption" tone="secondary">
        Or use a title you already track
      </Text>
      <ChipRow>
        {suggestions.map((suggestion) => (
          <Chip
            key={suggestion.key}
            label={suggestion.title}
            onPress={() => onSelect(suggestion)}
          />
        ))}
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({ container: { gap: spacing.xs } });
