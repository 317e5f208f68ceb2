import { MAX_VALIDITY_MONTHS } from '../../domain/import/limits';
import type { ImportChoices, Validity } from '../../domain/import/types';
import { MAX_TEXT_LENGTHS } from '../../domain/record/limits';
import { normalizeText } from '../../domain/text/normalizeText';
import { createRequiredTextSchema } from '../../domain/validation/fieldSchemas';
import { selectActiveHolders } from '../../store/selectors';
import { useOverlay } from '../common/overlay/useOverlay';
import { useAppSelector } from '../hook/storeHooks';
import { AnswerSheet, type AnswerField } from './AnswerSheet';
import { describeValidity } from './importText';

const COMMON_VALIDITIES: readonly Validity[] = [6, 12, 24, 36, 60, 'noExpiry', 'unknown'];
const MONTHS_MESSAGE = `Enter a number of months from 1 to ${MAX_VALIDITY_MONTHS}.`;

const HOLDER_FIELD: AnswerField = {
  title: 'Holder for this file',
  label: 'Name',
  schema: createRequiredTextSchema(MAX_TEXT_LENGTHS.name, 'Enter a name.'),
};
const TITLE_FIELD: AnswerField = {
  title: 'Title for this file',
  label: 'Title',
  schema: createRequiredTextSchema(MAX_TEXT_LENGTHS.title, 'Enter a title.'),
};
const MONTHS_FIELD: AnswerField = {
  title: 'Valid for',
  label: 'Months',
  keyboardType: 'number-pad',
  schema: createRequiredTextSchema(MAX_TEXT_LENGTHS.title, MONTHS_MESSAGE).custom(
    (text: string, helpers) =>
      /^[1-9]\d*$/.test(text) && Number(text) <= MAX_VALIDITY_MONTHS
        ? text
        : helpers.message({ custom: MONTHS_MESSAGE }),
  ),
};

export interface AnswerPrompts {
  askHolderName(): Promise<void>;
  askTitle(): Promise<void>;
  askValidity(): Promise<void>;
  askTitleValidity(titles: readonly string[]): Promise<void>;
}

/** The answers that need a sheet of their own. Each prompt passes its answer to `onChoose`. */
export function useAnswerPrompts(
  choices: ImportChoices,
  onChoose: (choices: ImportChoices) => void,
): AnswerPrompts {
  const { open, selectOption } = useOverlay();
  const holders = useAppSelector(selectActiveHolders);

  function askText(field: AnswerField, initialText = ''): Promise<string | undefined> {
    return open<string>((close) => (
      <AnswerSheet {...field} initialText={initialText} onClose={close} />
    ));
  }

  async function selectHolderName(): Promise<string | undefined> {
    if (holders.length === 0) return askText(HOLDER_FIELD, choices.holderName);
    const name = await selectOption<string | null>({
      title: HOLDER_FIELD.title,
      selectedValue: choices.holderName,
      options: [
        { value: null, label: 'A new holder…' },
        ...holders.map((holder) => ({ value: holder.name, label: holder.name })),
      ],
    });
    return name === null ? askText(HOLDER_FIELD) : name;
  }

  async function selectValidity(
    title: string,
    selectedValue?: Validity,
  ): Promise<Validity | undefined> {
    const validity = await selectOption<Validity | null>({
      title,
      selectedValue,
      options: [
        ...COMMON_VALIDITIES.map((value) => ({ value, label: describeValidity(value) })),
        { value: null, label: 'Another number of months…' },
      ],
    });
    if (validity !== null) return validity;
    const text = await askText(MONTHS_FIELD);
    return text === undefined ? undefined : Number(text);
  }

  const getTitleValidity = (title: string): Validity | undefined =>
    choices.titleValidities?.get(normalizeText(title)) ?? choices.validity;

  return {
    async askHolderName() {
      const holderName = await selectHolderName();
      if (holderName !== undefined) onChoose({ holderName });
    },
    async askTitle() {
      const title = await askText(TITLE_FIELD, choices.title);
      if (title !== undefined) onChoose({ title });
    },
    async askValidity() {
      const validity = await selectValidity(MONTHS_FIELD.title, choices.validity);
      if (validity !== undefined) onChoose({ validity });
    },
    async askTitleValidity(titles) {
      const title = await selectOption({
        title: 'Which one is different?',
        options: titles.map((value) => ({
          value,
          label: value,
          description: describeValidity(getTitleValidity(value) ?? 'unknown'),
        })),
      });
      if (title === undefined) return;
      const validity = await selectValidity(title, getTitleValidity(title));
      if (validity === undefined) return;
      onChoose({
        titleValidities: new Map(choices.titleValidities).set(normalizeText(title), validity),
      });
    },
  };
}
