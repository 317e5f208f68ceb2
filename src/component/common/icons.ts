import type { LucideIcon } from 'lucide-react-native';
import Award from 'lucide-react-native/icons/award';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import CircleX from 'lucide-react-native/icons/circle-x';
import Clock from 'lucide-react-native/icons/clock';
import FileText from 'lucide-react-native/icons/file-text';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import IdCard from 'lucide-react-native/icons/id-card';
import Stamp from 'lucide-react-native/icons/stamp';
import Umbrella from 'lucide-react-native/icons/umbrella';
import type { CredentialState } from '../../domain/credential/credentialState';
import type { Category } from '../../domain/record/types';

export const STATE_ICONS: Record<CredentialState, LucideIcon> = {
  expired: CircleX,
  missing: CircleDashed,
  expiring: Clock,
  ready: CircleCheck,
};

export const CATEGORY_ICONS: Record<Category, LucideIcon> = {
  license: IdCard,
  certification: Award,
  insurance: Umbrella,
  permit: Stamp,
  training: GraduationCap,
  other: FileText,
};
