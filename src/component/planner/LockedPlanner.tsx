import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { STEP_OFFSET_DAYS } from '../../domain/planner/plannerSteps';
import { PLANNER_STEP_KINDS, type PlannerStepKind } from '../../domain/record/types';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { ErrorBanner } from '../common/ErrorBanner';
import { Text } from '../common/Text';
import { useTheme } from '../common/theme';
import { useAnnouncement } from '../common/useAnnouncement';
import { useOpenPaywall } from '../hook/usePaywall';
import { ExpiryRow } from './ExpiryRow';
import { PlannerFrame, type PlannerProps } from './PlannerFrame';
import { STEP_COPY } from './stepCopy';
import { TimelineRow, timelineStyles } from './TimelineRow';
import { useAdUnlock } from './useAdUnlock';

const NO_AD_MESSAGE = 'No ad available now, try later';
const DISMISSED_MESSAGE = 'Watch the ad to the end to unlock.';

function LockedStepRow({ kind }: { kind: PlannerStepKind }): ReactElement {
  const { neutral } = useTheme().colors.tone;
  const marker = (
    <View style={[timelineStyles.marker, { backgroundColor: neutral.background }]}>
      <Lock size={14} color={neutral.text} />
    </View>
  );
  return (
    <TimelineRow marker={marker} hasConnector>
      <Card>
        <View accessible>
          <Text variant="rowTitle">{STEP_COPY[kind].title}</Text>
          <Text variant="caption" tone="secondary">
            {`${STEP_OFFSET_DAYS[kind]} days before expiry`}
          </Text>
        </View>
      </Card>
    </TimelineRow>
  );
}

export function LockedPlanner(props: PlannerProps): ReactElement {
  const openPaywall = useOpenPaywall();
  const { isPending, adResult, errorMessage, startUnlock } = useAdUnlock(props.row.credential.id);
  useAnnouncement(adResult === 'dismissed' ? DISMISSED_MESSAGE : null);
  const adLabel = isPending ? 'Loading the ad' : 'Watch an ad to unlock for this credential';

  return (
    <PlannerFrame
      {...props}
      statusText="Locked"
      footer={
        <>
          {adResult === 'unavailable' && (
            <Banner tone="expired" icon={CircleAlert} message={NO_AD_MESSAGE} />
          )}
          {adResult === 'dismissed' && (
            <Banner tone="neutral" icon={Info} message={DISMISSED_MESSAGE} />
          )}
          <ErrorBanner message={errorMessage} />
          <Button
            variant="secondary"
            label={adResult === 'earned' ? 'Unlock now' : adLabel}
            isLoading={isPending}
            onPress={startUnlock}
          />
          <Button label="Go Pro" onPress={() => openPaywall('planner')} />
        </>
      }
    >
      <Banner
        tone="accent"
        title="Renew in three steps"
        message="Get a date for each step and mark it done. One short ad unlocks this credential, future renewals included. Pro unlocks them all."
      />
      <View>
        {PLANNER_STEP_KINDS.map((kind) => (
          <LockedStepRow key={kind} kind={kind} />
        ))}
        <ExpiryRow expiryDate={props.expiryDate} currentDate={props.currentDate} />
      </View>
    </PlannerFrame>
  );
}
