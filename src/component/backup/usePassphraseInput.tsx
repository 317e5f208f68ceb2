import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState } from 'react';
import { IconButton } from '../common/IconButton';
import type { TextFieldProps } from '../common/TextField';
import { useLifecycleListener } from '../hook/useLifecycleListener';

/** Returns the props of a passphrase field. `trailing` is the button that shows and hides it. */
export function usePassphraseInput(): Partial<TextFieldProps> {
  const [isVisible, setIsVisible] = useState(false);
  useLifecycleListener((event) => {
    if (event !== 'active') setIsVisible(false);
  });
  return {
    secureTextEntry: !isVisible,
    autoCapitalize: 'none',
    autoCorrect: false,
    spellCheck: false,
    trailing: (
      <IconButton
        variant="plain"
        icon={isVisible ? EyeOff : Eye}
        label={isVisible ? 'Hide passphrase' : 'Show passphrase'}
        onPress={() => setIsVisible(!isVisible)}
      />
    ),
  };
}
