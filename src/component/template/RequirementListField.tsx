import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import {
  MAX_REQUIREMENT_COUNT,
  type RequirementInput,
} from '../../domain/template/templateSchemas';
import { Button } from '../common/Button';
import { FieldError } from '../common/FieldError';
import { IconButton } from '../common/IconButton';
import { ListGroup } from '../common/ListGroup';
import { useOverlay } from '../common/overlay/useOverlay';
import { Section } from '../common/Section';
import { Text } from '../common/Text';
import { RequirementRow } from './RequirementRow';
import { RequirementSheet, type RequirementResult } from './RequirementSheet';

interface Props {
  value: readonly RequirementInput[];
  errorMessage?: string;
  onChange(value: RequirementInput[]): void;
}

export function RequirementListField({ value, errorMessage, onChange }: Props): ReactElement {
  const { open } = useOverlay();

  /** An `index` past the end adds a requirement. */
  async function editRequirement(index: number): Promise<void> {
    const otherTitles = value.filter((item) => item !== value[index]).map(({ title }) => title);
    const result = await open<RequirementResult>((close) => (
      <RequirementSheet requirement={value[index]} otherTitles={otherTitles} onClose={close} />
    ));
    if (result === undefined) return;
    const replacement = result === 'remove' ? [] : [result];
    onChange([...value.slice(0, index), ...replacement, ...value.slice(index + 1)]);
  }

  function moveRequirement(requirement: RequirementInput, targetIndex: number): void {
    const reordered = value.filter((item) => item !== requirement);
    reordered.splice(targetIndex, 0, requirement);
    onChange(reordered);
  }

  function renderMoveButtons(requirement: RequirementInput, index: number): ReactElement {
    return (
      <>
        <IconButton
          variant="plain"
          icon={ChevronUp}
          label={`Move ${requirement.title} up`}
          disabled={index === 0}
          onPress={() => moveRequirement(requirement, index - 1)}
        />
        <IconButton
          variant="plain"
          icon={ChevronDown}
          label={`Move ${requirement.title} down`}
          disabled={index === value.length - 1}
          onPress={() => moveRequirement(requirement, index + 1)}
        />
      </>
    );
  }

  return (
    <Section
      title="Requirements"
      trailingText={`${value.length} of up to ${MAX_REQUIREMENT_COUNT}`}
    >
      {value.length > 0 && (
        <ListGroup>
          {value.map((requirement, index) => (
            <RequirementRow
              key={requirement.title}
              requirement={requirement}
              action={renderMoveButtons(requirement, index)}
              onPress={() => editRequirement(index)}
            />
          ))}
        </ListGroup>
      )}
      {value.length < MAX_REQUIREMENT_COUNT ? (
        <Button
          variant="secondary"
          icon={Plus}
          label="Add a requirement"
          onPress={() => editRequirement(value.length)}
        />
      ) : (
        <Text variant="caption" tone="secondary">
          This template is full. Remove a requirement to add another.
        </Text>
      )}
      <FieldError message={errorMessage} />
      {value.length > 0 && (
        <Text variant="caption" tone="secondary">
          Tap a requirement to edit or remove it.
        </Text>
      )}
    </Section>
  );
}
