import { useState, type ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import type { PeriodDates } from '../../domain/credential/credentialChanges';
import { applyTerm, getTermMonths } from '../../domain/credential/periodRules';
import { formatCount } from '../../domain/text/formatCount';
import { selectCurrentDate } from '../../store/selectors';
import { Chip } from '../common/Chip';
import { ChipRow } from '../common/ChipRow';
import { FieldRow } from '../common/FieldRow';
import { FormDateField } from '../common/FormDateField';
import { spacing } from '../common/theme';
import { useAppSelector } from '../hook/storeHooks';

interface Props {
  issueLabel: string;
  expiryLabel: string;
  termOptions: readonly number[];
  /** The term that the expiry date follows until the user picks one. It is offered as a chip. */
  initialTermMonths: number | null;
  /** Present when the dates are optional. */
  noExpiry?: { isSelected: boolean; onSelect(): void };
}

function formatTerm(monthCount: number): string {
  const isWholeYears = monthCount % 12 === 0;
  return isWholeYears ? formatCount(monthCount / 12, 'year') : formatCount(monthCount, 'month');
}

/** The issue and expiry dates of the surrounding form, with one-tap terms. */
export function PeriodFields({ initialTermMonths, noExpiry, ...props }: Props): ReactElement {
  const { control, setValue, formState } = useFormContext<PeriodDates>();
  const [issueDate, expiryDate] = useWatch({ control, name: ['issueDate', 'expiryDate'] });
  const currentDate = useAppSelector(selectCurrentDate);
  const [followedTermMonths, setFollowedTermMonths] = useState(initialTermMonths);
  const dates = { issueDate, expiryDate };
  const termOptions = new Set(props.termOptions);
  if (initialTermMonths !== null) termOptions.add(initialTermMonths);

  function setDates(nextDates: PeriodDates, termMonths: number | null): void {
    const options = { shouldDirty: true, shouldValidate: formState.isSubmitted };
    setValue('issueDate', nextDates.issueDate, options);
    setValue('expiryDate', nextDates.expiryDate, options);
    setFollowedTermMonths(termMonths);
  }

  function changeIssueDate(nextIssueDate: PeriodDates['issueDate']): void {
    const nextDates = { issueDate: nextIssueDate, expiryDate };
    if (nextIssueDate === null || followedTermMonths === null) setDates(nextDates, null);
    else setDates(applyTerm(nextDates, followedTermMonths, currentDate), followedTermMonths);
  }

  return (
    <View style={styles.fields}>
      <FieldRow>
        <FormDateField
          control={control}
          name="issueDate"
          label={props.issueLabel}
          initialDate={currentDate}
          isClearable={noExpiry !== undefined}
          onChange={changeIssueDate}
        />
        <FormDateField
          control={control}
          name="expiryDate"
          label={props.expiryLabel}
          initialDate={currentDate}
          placeholder={noExpiry?.isSelected ? 'No expiry' : undefined}
          onChange={() => setFollowedTermMonths(null)}
        />
      </FieldRow>
      <ChipRow>
        {[...termOptions]
          .sort((left, right) => left - right)
          .map((termMonths) => (
            <Chip
              key={termMonths}
              label={formatTerm(termMonths)}
              isSelected={getTermMonths(dates) === termMonths}
              onPress={() => setDates(applyTerm(dates, termMonths, currentDate), termMonths)}
            />
          ))}
        {noExpiry && (
          <Chip
            label="No expiry"
            isSelected={noExpiry.isSelected}
            onPress={() => {
              setDates({ issueDate, expiryDate: null }, null);
              noExpiry.onSelect();
            }}
          />
        )}
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({ fields: { gap: spacing.sm } });
