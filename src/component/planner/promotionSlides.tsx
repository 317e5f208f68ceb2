import BellRing from 'lucide-react-native/icons/bell-ring';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileText from 'lucide-react-native/icons/file-text';
import FolderArchive from 'lucide-react-native/icons/folder-archive';
import HardHat from 'lucide-react-native/icons/hard-hat';
import Truck from 'lucide-react-native/icons/truck';
import Wrench from 'lucide-react-native/icons/wrench';
import Zap from 'lucide-react-native/icons/zap';
import { REMINDER_OFFSETS } from '../../domain/record/types';
import { formatCount } from '../../domain/text/formatCount';
import type { RowContentProps } from '../common/RowContent';
import { StateBadge } from '../common/StateBadge';

export interface PromotionSlide {
  title: string;
  message: string;
  /** The rows of the slide's illustration. */
  rows: RowContentProps[];
}

export const PROMOTION_SLIDES: PromotionSlide[] = [
  {
    title: 'Know who is ready',
    message: 'Add your whole team, set what each role needs, and see every gap.',
    rows: [
      { icon: Zap, title: 'Electrician', trailing: <StateBadge state="ready" /> },
      { icon: Truck, title: 'Driver', trailing: <StateBadge state="expiring" /> },
      { icon: Wrench, title: 'Apprentice', trailing: <StateBadge state="missing" /> },
      { icon: HardHat, title: 'Site lead', trailing: <StateBadge state="ready" /> },
    ],
  },
  {
    title: 'Five reminders, not one',
    message: 'From three months ahead to the day before, for every credential.',
    rows: REMINDER_OFFSETS.map((offsetDays) => ({
      icon: BellRing,
      title: `${formatCount(offsetDays, 'day')} before expiry`,
    })),
  },
  {
    title: 'Reports in a few taps',
    message: 'Send a dated report to a client or an auditor, with numbers masked.',
    rows: [
      { icon: FileText, title: 'PDF report', subtitle: 'Who is ready, and until when' },
      { icon: FileSpreadsheet, title: 'CSV register', subtitle: 'For any spreadsheet' },
      { icon: CalendarDays, title: 'Calendar', subtitle: 'Every expiry date' },
      { icon: FolderArchive, title: 'Evidence package', subtitle: 'Your files in one ZIP' },
    ],
  },
];
