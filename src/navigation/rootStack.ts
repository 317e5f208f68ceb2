import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import type { RootParams } from './routeTypes';

export const RootStack = createNativeStackNavigator<RootParams>();

/**
 * For a route that draws a `Sheet` or `ModalPage`. A contained modal stays inside the app's view
 * on iOS, under dialogs, toasts and the app lock. Only another modal route may open over one.
 */
export const MODAL_OPTIONS: NativeStackNavigationOptions = {
  presentation: 'containedTransparentModal',
  animation: 'none',
  contentStyle: { backgroundColor: 'transparent' },
};
