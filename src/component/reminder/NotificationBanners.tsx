import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import Moon from 'lucide-react-native/icons/moon';
import type { ComponentProps, ReactElement } from 'react';
import { reconcileNotifications } from '../../store/reminder/reconcileNotifications';
import {
  dismissHibernationBanner,
  requestNotificationPermission,
} from '../../store/reminder/reminderActions';
import {
  selectNotificationProblem,
  type NotificationProblem,
} from '../../store/reminder/reminderSelectors';
import { Banner } from '../common/Banner';
import { useAppDispatch, useAppSelector } from '../hook/storeHooks';
import { useToastAction } from '../hook/useAction';
import { useServices } from '../hook/useServices';

const SETTINGS_FAILED_MESSAGE = 'Settings could not be opened. Find Lanyard in the Settings app.';

const BANNER_CONTENT: Record<NotificationProblem, ComponentProps<typeof Banner>> = {
  undetermined: {
    tone: 'accent',
    icon: Bell,
    title: 'Turn on reminders',
    message: 'Allow notifications to be reminded before a credential expires.',
    actionLabel: 'Allow notifications',
  },
  denied: {
    tone: 'expiring',
    icon: BellOff,
    title: 'Notifications are off',
    message: 'Your reminders are saved, but cannot reach you until you allow notifications.',
    actionLabel: 'Open settings',
  },
  channelBlocked: {
    tone: 'expiring',
    icon: BellOff,
    title: 'Reminders are blocked',
    message: 'Turn on “Renewal reminders” in Lanyard’s notification settings.',
    actionLabel: 'Open settings',
  },
  schedulingError: {
    tone: 'expired',
    icon: BellOff,
    title: 'Some reminders are not set',
    message: 'This device could not schedule them. Your dates are saved.',
    actionLabel: 'Try again',
  },
  hibernation: {
    tone: 'expiring',
    icon: Moon,
    title: 'Keep reminders running',
    message:
      'Android stops the reminders of apps you have not opened for a few months. Turn off “Pause app activity if unused”.',
    actionLabel: 'Open settings',
  },
};

/** Shows the most serious obstacle to delivering reminders, with the action that removes it. */
export function NotificationBanners(): ReactElement | null {
  const dispatch = useAppDispatch();
  const { notifier } = useServices();
  const runAction = useToastAction();
  const problem = useAppSelector(selectNotificationProblem);
  if (problem === null) return null;

  const actions: Record<NotificationProblem, () => Promise<void>> = {
    undetermined: () => dispatch(requestNotificationPermission()),
    denied: () => notifier.openNotificationSettings(),
    channelBlocked: () => notifier.openNotificationSettings(),
    schedulingError: () => dispatch(reconcileNotifications()),
    hibernation: () => notifier.openHibernationSettings(),
  };
  const dismissBanner = (): void => void runAction(() => dispatch(dismissHibernationBanner()));

  return (
    <Banner
      {...BANNER_CONTENT[problem]}
      onAction={() => void runAction(actions[problem], SETTINGS_FAILED_MESSAGE)}
      onDismiss={problem === 'hibernation' ? dismissBanner : undefined}
    />
  );
}
