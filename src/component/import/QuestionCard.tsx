import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { isAnswered } from '../../domain/import/buildPreview';
import { describeQuestion } from '../../domain/import/describeQuestion';
import type { ColumnRole, ImportChoices, Question } from '../../domain/import/types';
import { Banner } from '../common/Banner';
import { Chip } from '../common/Chip';
import { ChipRow } from '../common/ChipRow';
import { listAnswers } from './listAnswers';
import { useAnswerPrompts } from './useAnswerPrompts';

interface Props {
  question: Question;
  choices: ImportChoices;
  columnRoles: readonly ColumnRole[];
  onChoose(choices: ImportChoices): void;
}

/** An answered question stays, so that the answer can be seen and changed. */
export function QuestionCard({ question, choices, columnRoles, onChoose }: Props): ReactElement {
  const prompts = useAnswerPrompts(choices, onChoose);
  const { title, detail } = describeQuestion(question);
  const isOpen = !isAnswered(question, choices);
  return (
    <Banner
      tone={isOpen ? 'expiring' : 'neutral'}
      icon={isOpen ? CircleQuestionMark : CircleCheck}
      title={title}
      message={detail}
    >
      <ChipRow>
        {listAnswers(question, choices, columnRoles, prompts).map(
          ({ label, isSelected, result }, index) => (
            <Chip
              key={index}
              label={label}
              isSelected={isSelected}
              style={styles.answer}
              onPress={() => (typeof result === 'function' ? result() : onChoose(result))}
            />
          ),
        )}
      </ChipRow>
    </Banner>
  );
}

const styles = StyleSheet.create({ answer: { flexGrow: 1 } });
