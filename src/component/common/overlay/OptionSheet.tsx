import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { ListGroup } from '../ListGroup';
import { ListRow } from '../ListRow';
import { Sheet } from '../Sheet';
import { useTheme } from '../theme';
import { SearchableOptionList } from './SearchableOptionList';
import type { SelectableOption, SelectOptionRequest } from './useOverlay';

const MAX_UNSEARCHABLE_OPTION_COUNT = 12;

interface Props<Value> extends SelectOptionRequest<Value> {
  onClose(value?: Value): void;
}

export function OptionSheet<Value>({
  title,
  subtitle,
  options,
  selectedValue,
  onClose,
}: Props<Value>): ReactElement {
  const { colors } = useTheme();
  const isSearchable = options.length > MAX_UNSEARCHABLE_OPTION_COUNT;

  function renderOption(option: SelectableOption<Value>, key?: number): ReactElement {
    const isSelected = option.value === selectedValue;
    return (
      <ListRow
        key={key}
        title={option.label}
        subtitle={option.description}
        icon={option.icon}
        isDestructive={option.isDestructive}
        isSelected={isSelected}
        indicator={isSelected && <Check size={20} color={colors.accent} />}
        onPress={() => onClose(option.value)}
      />
    );
  }

  return (
    <Sheet title={title} subtitle={subtitle} isScrollable={!isSearchable} onClose={() => onClose()}>
      {isSearchable ? (
        <SearchableOptionList options={options} renderOption={renderOption} />
      ) : (
        <ListGroup>{options.map(renderOption)}</ListGroup>
      )}
    </Sheet>
  );
}
