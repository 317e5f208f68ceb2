import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getHolderTemplateVersion } from '../../domain/record/accessors';
import { getEntry } from '../../domain/record/shardedCollection';
import { describeTemplateChoice } from '../../domain/template/planSummary';
import { getLatestVersion } from '../../domain/template/templateVersions';
import { selectHolder, selectIsPro, selectRecords } from '../../store/selectors';
import { SelectField } from '../common/SelectField';
import { Text } from '../common/Text';
import { spacing } from '../common/theme';
import { useAppSelector } from '../hook/storeHooks';
import { useTemplateChoice } from './useTemplateChoice';

interface Props {
  /** Null in the form of a new holder. */
  holderId: string | null;
  value: string | null;
  onChange(templateId: string | null): void;
}

export function TemplateField({ holderId, value, onChange }: Props): ReactElement {
  const records = useAppSelector(selectRecords);
  const isPro = useAppSelector(selectIsPro);
  const holder = useAppSelector((state) =>
    holderId === null ? undefined : selectHolder(state, holderId),
  );
  const chooseTemplate = useTemplateChoice(value, onChange);
  const template = value === null ? undefined : getEntry(records.templates, value);
  const isChanged = value !== (holder?.templateId ?? null);
  const version =
    holder && !isChanged
      ? getHolderTemplateVersion(records, holder)
      : template && getLatestVersion(template);

  const hint = useMemo(() => {
    if (isChanged) return describeTemplateChoice(records, version ?? null, holderId);
    if (version) return `On version ${version.version}. Saving changes no credentials.`;
    return `A list of the credentials that a role needs.${isPro ? '' : ' Part of Lanyard Pro.'}`;
  }, [isChanged, records, version, holderId, isPro]);

  return (
    <View style={styles.field}>
      <SelectField
        label="Template"
        isOptional
        valueText={version?.name ?? null}
        placeholder="No template"
        onPress={chooseTemplate}
      />
      <Text variant="caption" tone="secondary" aria-live="polite" style={styles.hint}>
        {hint}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  hint: { paddingHorizontal: spacing.xs / 2 },
});
