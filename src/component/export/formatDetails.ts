import type { LucideIcon } from 'lucide-react-native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import FileText from 'lucide-react-native/icons/file-text';
import FolderArchive from 'lucide-react-native/icons/folder-archive';
import Table from 'lucide-react-native/icons/table';
import type { ExportType } from '../../domain/record/types';

export const FORMAT_DETAILS: Record<ExportType, { icon: LucideIcon; description: string }> = {
  pdf: { icon: FileText, description: 'Who is ready, for an audit or a client' },
  csv: { icon: Table, description: 'Every credential, for a spreadsheet' },
  calendar: { icon: CalendarDays, description: 'Expiry dates, without numbers' },
  evidencePackage: { icon: FolderArchive, description: 'Report, register and files in one ZIP' },
};
