import type { LucideIcon } from 'lucide-react-native';
import BellRing from 'lucide-react-native/icons/bell-ring';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import FileDown from 'lucide-react-native/icons/file-down';
import ListChecks from 'lucide-react-native/icons/list-checks';
import History from 'lucide-react-native/icons/history';
import Users from 'lucide-react-native/icons/users';
import type { PaywallReason } from '../../domain/tier/paywallReason';

const FREE_LIMITS = 'Free covers one holder and ten credentials.';

export const HEADLINES: Record<PaywallReason, { title: string; subtitle: string }> = {
  upgrade: { title: 'Stay ready for every job', subtitle: FREE_LIMITS },
  holderLimit: { title: 'Track your whole team', subtitle: FREE_LIMITS },
  credentialLimit: { title: 'Track every credential', subtitle: FREE_LIMITS },
  templates: { title: 'Set requirements once', subtitle: 'Templates are part of Pro.' },
  grid: { title: 'See every gap at a glance', subtitle: 'The team grid is part of Pro.' },
  export: { title: 'Show that you are ready', subtitle: 'Reports and exports are part of Pro.' },
  evidenceHistory: {
    title: 'Look back at any version',
    subtitle: 'Free shows the latest version of your evidence.',
  },
  multipleReminders: {
    title: 'Get more than one nudge',
    subtitle: 'Free sends one reminder for each credential.',
  },
  planner: {
    title: 'Plan every renewal',
    subtitle: 'Free unlocks one credential for each ad you watch.',
  },
};

export const PRO_BENEFITS: { icon: LucideIcon; label: string }[] = [
  { icon: Users, label: 'Unlimited holders and credentials' },
  { icon: BellRing, label: 'Five reminders before every expiry' },
  { icon: ClipboardList, label: 'Requirement templates and team grid' },
  { icon: History, label: 'Every earlier version of your evidence' },
  { icon: FileDown, label: 'PDF reports and CSV registers' },
  { icon: ListChecks, label: 'Renewal planner, with no ads' },
];
