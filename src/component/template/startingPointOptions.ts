import type { LucideIcon } from 'lucide-react-native';
import Baby from 'lucide-react-native/icons/baby';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import HardHat from 'lucide-react-native/icons/hard-hat';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import Truck from 'lucide-react-native/icons/truck';
import Zap from 'lucide-react-native/icons/zap';
import {
  STARTING_POINT_IDS,
  STARTING_POINTS,
  type BuiltInStartingPointId,
} from '../../domain/template/startingPoints';
import { formatCount } from '../../domain/text/formatCount';
import type { SelectableOption } from '../common/overlay/useOverlay';

const ICONS: Record<BuiltInStartingPointId, LucideIcon> = {
  nurse: Stethoscope,
  electrician: Zap,
  driver: Truck,
  subcontractor: HardHat,
  childcare: Baby,
  trainer: Dumbbell,
};

export const STARTING_POINT_OPTIONS: SelectableOption<BuiltInStartingPointId>[] =
  STARTING_POINT_IDS.map((value) => ({
    value,
    label: STARTING_POINTS[value].name,
    description: formatCount(STARTING_POINTS[value].requirements.length, 'suggested requirement'),
    icon: ICONS[value],
  }));
