import type { LucideIcon } from 'lucide-react-native';
import Archive from 'lucide-react-native/icons/archive';
import Check from 'lucide-react-native/icons/check';
import CalendarMinus from 'lucide-react-native/icons/calendar-minus';
import History from 'lucide-react-native/icons/history';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import Plus from 'lucide-react-native/icons/plus';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { MAX_HISTORY_LENGTH } from '../../domain/import/limits';
import type { Outcome } from '../../domain/import/planImport';
import { formatCount, formatNumber } from '../../domain/text/formatCount';
import type { Tone } from '../common/theme';

interface OutcomeDisplay {
  outcome: Outcome;
  icon: LucideIcon;
  tone: Tone;
  formatTitle(count: number): string;
  explanation: string;
}

/** The outcomes that change the records. */
export const CHANGE_DISPLAYS: readonly OutcomeDisplay[] = [
  {
    outcome: 'new',
    icon: Plus,
    tone: 'ready',
    formatTitle: (count) => formatCount(count, 'new credential'),
    explanation: 'These will be added.',
  },
  {
    outcome: 'renewed',
    icon: RefreshCw,
    tone: 'neutral',
    formatTitle: (count) => formatCount(count, 'renewal'),
    explanation: 'These have a later expiry. The earlier dates stay in the history.',
  },
  {
    outcome: 'filled',
    icon: PencilLine,
    tone: 'missing',
    formatTitle: (count) => `${formatNumber(count)} filled in`,
    explanation: 'These add dates or details that were missing.',
  },
];

export const SKIP_DISPLAYS: readonly OutcomeDisplay[] = [
  {
    outcome: 'earlier',
    icon: CalendarMinus,
    tone: 'expiring',
    formatTitle: (count) => `${formatNumber(count)} with an earlier expiry`,
    explanation: 'The file has an earlier expiry date or none, so Lanyard keeps the one it has.',
  },
  {
    outcome: 'overLimit',
    icon: History,
    tone: 'expiring',
    formatTitle: (count) => `${formatCount(count, 'older row')} left out`,
    explanation: `Only the latest ${MAX_HISTORY_LENGTH} dates of one credential are imported.`,
  },
  {
    outcome: 'archived',
    icon: Archive,
    tone: 'neutral',
    formatTitle: (count) => formatCount(count, 'archived match', 'archived matches'),
    explanation: 'The credential or its holder is archived. Unarchive it to import the row.',
  },
  {
    outcome: 'unchanged',
    icon: Check,
    tone: 'neutral',
    formatTitle: (count) => `${formatNumber(count)} unchanged`,
    explanation: 'These are already in Lanyard, or repeat another row.',
  },
];
