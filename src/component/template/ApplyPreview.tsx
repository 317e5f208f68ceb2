import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import type { Template } from '../../domain/record/types';
import { summarizePlans } from '../../domain/template/planSummary';
import { planTemplate } from '../../domain/template/templatePlan';
import { getLatestVersion } from '../../domain/template/templateVersions';
import { formatCount } from '../../domain/text/formatCount';
import { selectRecords } from '../../store/selectors';
import { ListGroup } from '../common/ListGroup';
import { SwitchRow } from '../common/SwitchRow';
import { Text } from '../common/Text';
import { useAppSelector } from '../hook/storeHooks';
import { PlanPreview } from './PlanPreview';

interface Props {
  template: Template;
  holderIds: ReadonlySet<string>;
  shouldRemoveBlanks: boolean;
  onChangeRemoveBlanks(shouldRemoveBlanks: boolean): void;
}

export function ApplyPreview({ template, holderIds, ...props }: Props): ReactElement {
  const records = useAppSelector(selectRecords);
  const version = getLatestVersion(template);
  const { singleHolder, summary } = useMemo(() => {
    const plans = planTemplate(records, version, [...holderIds]);
    return {
      singleHolder: plans.length === 1 ? plans[0]?.holder : undefined,
      summary: summarizePlans(records, template.id, plans),
    };
  }, [records, template.id, version, holderIds]);

  return (
    <>
      <View>
        <Text role="heading" variant="heading">
          {version.name}, version {version.version}
        </Text>
        <Text tone="secondary">
          What changes for {singleHolder?.name ?? formatCount(holderIds.size, 'holder')}
        </Text>
      </View>
      <PlanPreview summary={summary} isSingleHolder={singleHolder !== undefined} />
      {summary.unlinkedBlankCount > 0 && (
        <ListGroup>
          <SwitchRow
            title={`Delete ${formatCount(summary.unlinkedBlankCount, 'empty credential')}`}
            subtitle="Unlinked and never filled in. If kept, they still show as Missing."
            value={props.shouldRemoveBlanks}
            onValueChange={props.onChangeRemoveBlanks}
          />
        </ListGroup>
      )}
    </>
  );
}
