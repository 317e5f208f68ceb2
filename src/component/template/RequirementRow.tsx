import type { ReactElement, ReactNode } from 'react';
import { describeRequirement } from '../../domain/template/describeTemplate';
import type { RequirementInput } from '../../domain/template/templateSchemas';
import { CATEGORY_ICONS } from '../common/icons';
import { ListRow } from '../common/ListRow';

interface Props {
  requirement: RequirementInput;
  onPress?(): void;
  /** Takes the room of the category icon. */
  action?: ReactNode;
}

export function RequirementRow({ requirement, onPress, action }: Props): ReactElement {
  return (
    <ListRow
      title={requirement.title}
      subtitle={describeRequirement(requirement)}
      icon={action ? undefined : CATEGORY_ICONS[requirement.category]}
      action={action}
      onPress={onPress}
    />
  );
}
