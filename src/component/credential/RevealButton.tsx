import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactElement } from 'react';
import { IconButton } from '../common/IconButton';
import type { IdentifierReveal } from '../hook/useIdentifierReveal';

interface Props {
  reveal: IdentifierReveal;
  variant: 'onCard' | 'plain';
}

export function RevealButton({ reveal, variant }: Props): ReactElement {
  return (
    <IconButton
      variant={variant}
      icon={reveal.isRevealed ? EyeOff : Eye}
      label={reveal.isRevealed ? 'Hide number' : 'Show number'}
      onPress={() => reveal.setIsRevealed(!reveal.isRevealed)}
    />
  );
}
