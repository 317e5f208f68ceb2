import type { Holder } from '../../domain/record/types';
import { joinDetails } from '../../domain/text/joinDetails';
import type { SelectableOption } from '../common/overlay/useOverlay';

export function toHolderOption(holder: Holder): SelectableOption<string> {
  const description = joinDetails(holder.roleLabel, holder.archived && 'Archived');
  return { value: holder.id, label: holder.name, description };
}
