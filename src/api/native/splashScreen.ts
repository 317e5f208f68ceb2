import BootSplash from 'react-native-bootsplash';
import type { SplashScreen } from '../SplashScreen';

export function createSplashScreen(): SplashScreen {
  return { hide: () => BootSplash.hide({ fade: true }) };
}
