import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { listPlannerSteps } from '../../domain/planner/plannerSteps';
import { setStepDone } from '../../store/planner/plannerActions';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { Text } from '../common/Text';
import { spacing } from '../common/theme';
import { useAppDispatch } from '../hook/storeHooks';
import { useToastAction } from '../hook/useAction';
import { ExpiryRow } from './ExpiryRow';
import { PlannerFrame, type PlannerProps } from './PlannerFrame';
import { PlannerStepRow } from './PlannerStepRow';

interface Props extends PlannerProps {
  onRenew(): void;
}

export function UnlockedPlanner({ onRenew, ...props }: Props): ReactElement {
  const { row, expiryDate, currentDate } = props;
  const dispatch = useAppDispatch();
  const runAction = useToastAction();
  const completedSteps = row.currentPeriod?.completedPlannerSteps ?? null;
  const steps = listPlannerSteps(expiryDate, completedSteps, currentDate);
  const nextStep = steps.find(({ isDone }) => !isDone);
  const doneCount = steps.filter(({ isDone }) => isDone).length;
  const [initialPeriodCount] = useState(row.periods.length);
  const isRenewed = row.periods.length > initialPeriodCount;

  return (
    <PlannerFrame
      {...props}
      statusText={`${doneCount} of ${steps.length} steps done`}
      footer={
        isRenewed ? (
          <Button label="Done" onPress={props.onBack} />
        ) : (
          <Button label="Record renewal" onPress={onRenew} />
        )
      }
    >
      {isRenewed && (
        <Banner
          tone="ready"
          icon={CircleCheck}
          title="Renewed"
          message="These steps are for your next renewal."
        />
      )}
      <View>
        {steps.map((step) => (
          <PlannerStepRow
            key={step.kind}
            step={step}
            isNext={step === nextStep}
            currentDate={currentDate}
            onChange={(isDone) =>
              runAction(() => dispatch(setStepDone(row.credential.id, step.kind, isDone)))
            }
          />
        ))}
        <ExpiryRow expiryDate={expiryDate} currentDate={currentDate} />
      </View>
      {!nextStep && (
        <Banner
          tone="ready"
          icon={CircleCheck}
          title="All steps done"
          message="Record the renewal when you have the new dates."
        />
      )}
      <Text variant="caption" tone="secondary" align="center" style={styles.note}>
        Dates are suggestions. Check with your issuer.
      </Text>
    </PlannerFrame>
  );
}

const styles = StyleSheet.create({ note: { marginTop: 'auto', marginBottom: -spacing.md } });
