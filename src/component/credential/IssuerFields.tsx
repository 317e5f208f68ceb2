import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import type { RenewalFormValues } from '../../domain/credential/credentialSchemas';
import { maskIdentifier } from '../../domain/credential/identifierMasking';
import type { IdentifierReveal } from '../hook/useIdentifierReveal';
import { MaskedTextField } from './MaskedTextField';
import { RevealButton } from './RevealButton';

interface Props {
  reveal: IdentifierReveal;
  redactText(text: string): string;
  /** Moves to the field after the number, if there is one. */
  onNext?(): void;
}

/** The issuer and number fields of the surrounding form. */
export function IssuerFields({ reveal, redactText, onNext }: Props): ReactElement {
  const { control, setFocus } = useFormContext<RenewalFormValues>();
  return (
    <>
      <MaskedTextField
        control={control}
        name="issuer"
        label="Issuer"
        isOptional
        maskText={redactText}
        autoCapitalize="words"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('identifier')}
      />
      <MaskedTextField
        control={control}
        name="identifier"
        label="Number"
        isOptional
        maskText={(text) => (reveal.isRevealed ? text : maskIdentifier(text))}
        revealControl={<RevealButton variant="plain" reveal={reveal} />}
        autoCapitalize="characters"
        autoCorrect={false}
        autoComplete="off"
        returnKeyType={onNext ? 'next' : 'done'}
        submitBehavior={onNext ? 'submit' : 'blurAndSubmit'}
        onSubmitEditing={onNext}
      />
    </>
  );
}
