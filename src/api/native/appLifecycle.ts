import { AppState, Platform } from 'react-native';
import type { AppLifecycle } from '../AppLifecycle';

export function createAppLifecycle(): AppLifecycle {
  return {
    isForeground: () => AppState.currentState !== 'background',

    subscribe(listener) {
      const subscriptions = [
        AppState.addEventListener('change', (state) => {
          if (state === 'active' || state === 'inactive' || state === 'background') listener(state);
        }),
      ];
      if (Platform.OS === 'android') {
        subscriptions.push(
          AppState.addEventListener('blur', () => {
            if (AppState.currentState === 'active') listener('blur');
          }),
          // No `change` event ends a `blur`, for example when the notification shade closes.
          AppState.addEventListener('focus', () => {
            if (AppState.currentState === 'active') listener('active');
          }),
        );
      }
      return () => subscriptions.forEach((subscription) => subscription.remove());
    },
  };
}
