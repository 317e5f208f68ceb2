import BootSplash from 'react-native-bootsplash';
import { createSplashScreen } from './splashScreen';

jest.mock('react-native-bootsplash', () => ({ hide: jest.fn() }));

test('fades out the launch screen', async () => {
  await createSplashScreen().hide();

  expect(BootSplash.hide).toHaveBeenCalledWith({ fade: true });
});
