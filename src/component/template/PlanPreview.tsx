import type { LucideIcon } from 'lucide-react-native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import FileQuestionMark from 'lucide-react-native/icons/file-question-mark';
import Info from 'lucide-react-native/icons/info';
import Link from 'lucide-react-native/icons/link';
import Unlink from 'lucide-react-native/icons/unlink';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { PlanSummary, TitleCount } from '../../domain/template/planSummary';
import { MAX_REQUIREMENT_COUNT } from '../../domain/template/templateSchemas';
import { formatCount, formatNumber } from '../../domain/text/formatCount';
import { joinDetails } from '../../domain/text/joinDetails';
import { Banner } from '../common/Banner';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { Text } from '../common/Text';
import { spacing, type Tone } from '../common/theme';

interface GroupProps {
  icon: LucideIcon;
  tone: Tone;
  /** Follows the total, as in `4 added as Missing`. */
  label: string;
  explanation: string;
  entries: readonly TitleCount[];
  isSingleHolder: boolean;
}

function ChangeGroup({ entries, isSingleHolder, ...props }: GroupProps): ReactNode {
  if (entries.length === 0) return null;
  const totalCount = entries.reduce((sum, { count }) => sum + count, 0);
  const omittedCount = entries.length - MAX_REQUIREMENT_COUNT;
  return (
    <ListGroup>
      <ListRow
        icon={props.icon}
        iconTone={props.tone}
        title={`${formatNumber(totalCount)} ${props.label}`}
        subtitle={props.explanation}
      />
      <View style={styles.entries}>
        {entries.slice(0, MAX_REQUIREMENT_COUNT).map(({ title, count }) => (
          <View key={title} accessible style={styles.entry}>
            <Text style={styles.title}>{title}</Text>
            {!isSingleHolder && <Text tone="secondary">{formatCount(count, 'holder')}</Text>}
          </View>
        ))}
        {omittedCount > 0 && (
          <Text tone="secondary">and {formatCount(omittedCount, 'more title')}</Text>
        )}
      </View>
    </ListGroup>
  );
}

interface Props {
  summary: PlanSummary;
  isSingleHolder: boolean;
}

export function PlanPreview({ summary, isSingleHolder }: Props): ReactElement {
  const { switchedHolderCount, otherCategoryCount, missingEvidenceCount, retainedCount } = summary;
  return (
    <>
      {switchedHolderCount > 0 && (
        <Banner
          tone="accent"
          icon={Info}
          message={`A holder has one template at a time. This replaces the current one for ${formatCount(switchedHolderCount, 'holder')}.`}
        />
      )}
      {missingEvidenceCount > 0 && (
        <Banner
          tone="expiring"
          icon={Info}
          title={`${formatCount(missingEvidenceCount, 'credential')} will show as Missing`}
          message="They have no evidence yet. To track dates only, turn off “Needs evidence” in the template."
        />
      )}
      <ChangeGroup
        icon={CircleDashed}
        tone="missing"
        label="added as Missing"
        explanation="Ready for you to fill in"
        entries={summary.added}
        isSingleHolder={isSingleHolder}
      />
      {summary.added.length > 0 && (
        <ChangeGroup
          icon={FileQuestionMark}
          tone="neutral"
          label="not in this template"
          explanation="Kept unchanged. If one is a requirement under another name, use that title in the template first."
          entries={summary.unmatched}
          isSingleHolder={isSingleHolder}
        />
      )}
      <ChangeGroup
        icon={Link}
        tone="accent"
        label="linked"
        explanation={joinDetails(
          'Matched by title',
          otherCategoryCount > 0 &&
            `${formatNumber(otherCategoryCount)} will take the template’s category`,
        )}
        entries={summary.linked}
        isSingleHolder={isSingleHolder}
      />
      <ChangeGroup
        icon={Unlink}
        tone="neutral"
        label="unlinked"
        explanation="Kept, but no longer required"
        entries={summary.unlinked}
        isSingleHolder={isSingleHolder}
      />
      {retainedCount > 0 && (
        <ListGroup>
          <ListRow
            icon={CircleCheck}
            iconTone="ready"
            title={`${formatNumber(retainedCount)} already linked`}
            subtitle="Dates and evidence stay as they are"
          />
        </ListGroup>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  entries: { gap: spacing.sm, padding: 14 },
  entry: { flexDirection: 'row', gap: spacing.md },
  title: { flex: 1 },
});
