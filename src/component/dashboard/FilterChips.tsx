import Archive from 'lucide-react-native/icons/archive';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { CATEGORY_LABELS } from '../../domain/credential/labels';
import type { QueueFilter } from '../../domain/dashboard/filterRows';
import { CATEGORIES } from '../../domain/record/types';
import { selectHolders } from '../../store/selectors';
import { Chip } from '../common/Chip';
import { ChipRow } from '../common/ChipRow';
import { CATEGORY_ICONS } from '../common/icons';
import { useOverlay } from '../common/overlay/useOverlay';
import { toHolderOption } from '../holder/holderOption';
import { useAppSelector } from '../hook/storeHooks';

const CATEGORY_OPTIONS = CATEGORIES.map((category) => ({
  value: category,
  label: CATEGORY_LABELS[category],
  icon: CATEGORY_ICONS[category],
}));

interface Props {
  filter: QueueFilter;
  onChange(fields: Partial<QueueFilter>): void;
}

export function FilterChips({ filter, onChange }: Props): ReactElement {
  const { selectOption } = useOverlay();
  const holders = useAppSelector(selectHolders);

  async function chooseHolder(): Promise<void> {
    const holderId = await selectOption<string | null>({
      title: 'Holder',
      options: [{ value: null, label: 'All holders' }, ...holders.map(toHolderOption)],
      selectedValue: filter.holderId,
    });
    if (holderId !== undefined) onChange({ holderId });
  }

  async function chooseCategory(): Promise<void> {
    const category = await selectOption<QueueFilter['category']>({
      title: 'Category',
      options: [{ value: null, label: 'All categories' }, ...CATEGORY_OPTIONS],
      selectedValue: filter.category,
    });
    if (category !== undefined) onChange({ category });
  }

  return (
    <ChipRow>
      {(holders.length > 1 || filter.holderId !== null) && (
        <Chip
          label={holders.find(({ id }) => id === filter.holderId)?.name ?? 'Holder'}
          trailingIcon={ChevronDown}
          isSelected={filter.holderId !== null}
          onPress={chooseHolder}
        />
      )}
      <Chip
        label={filter.category ? CATEGORY_LABELS[filter.category] : 'Category'}
        trailingIcon={ChevronDown}
        isSelected={filter.category !== null}
        onPress={chooseCategory}
      />
      <Chip
        label="Archived"
        icon={Archive}
        isSelected={filter.isArchived}
        onPress={() => onChange({ isArchived: !filter.isArchived })}
      />
    </ChipRow>
  );
}
