import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import type { ReactNode } from 'react';
import { Linking, Platform } from 'react-native';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { Screen } from '../common/Screen';
import { useToast } from '../common/toast/useToast';

const STORE_URL = Platform.select({
  android: 'https://play.google.com/store/apps/details?id=app.lanyard',
  default: 'itms-apps://apps.apple.com',
});

export function UpdateRequiredScreen(): ReactNode {
  const showToast = useToast();

  function openStore(): void {
    Linking.openURL(STORE_URL).catch(() =>
      showToast({ message: 'Open your app store and update Lanyard there.', tone: 'error' }),
    );
  }

  return (
    <Screen footer={<Button label="Update the app" onPress={openStore} />}>
      <EmptyState
        icon={CircleArrowUp}
        title="Lanyard needs an update"
        message="A newer version of Lanyard saved your records. They are safe, and will open once you update."
      />
    </Screen>
  );
}
