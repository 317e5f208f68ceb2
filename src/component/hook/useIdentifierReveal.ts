import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useLifecycleListener } from './useLifecycleListener';

export interface IdentifierReveal {
  isRevealed: boolean;
  setIsRevealed(isRevealed: boolean): void;
}

/** Starts masked, and masks again when the screen loses focus or the app leaves the foreground. */
export function useIdentifierReveal(): IdentifierReveal {
  const [isRevealed, setIsRevealed] = useState(false);
  useFocusEffect(useCallback(() => () => setIsRevealed(false), []));
  useLifecycleListener((event) => {
    if (event !== 'active') setIsRevealed(false);
  });
  return { isRevealed, setIsRevealed };
}
