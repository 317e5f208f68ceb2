import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';

/** Returns the distance from the top of the screen to the keyboard, or null while it is hidden. */
export function useKeyboardTop(): number | null {
  const [screenY, setScreenY] = useState(() =>
    Keyboard.isVisible() ? Keyboard.metrics()?.screenY : undefined,
  );

  useEffect(() => {
    // Only iOS emits the `Will` events, which come before its animation.
    const subscriptions = [
      Keyboard.addListener('keyboardWillShow', (event) => {
        Keyboard.scheduleLayoutAnimation(event);
        setScreenY(event.endCoordinates.screenY);
      }),
      Keyboard.addListener('keyboardDidShow', (event) => setScreenY(event.endCoordinates.screenY)),
      Keyboard.addListener('keyboardWillHide', () => setScreenY(undefined)),
      Keyboard.addListener('keyboardDidHide', () => setScreenY(undefined)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);

  // With Prefer Cross-Fade Transitions on, iOS reports a `screenY` of 0 for a hidden keyboard.
  return screenY || null;
}
