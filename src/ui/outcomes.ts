import type { LucideIcon } from 'lucide-react-native';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import CloudSun from 'lucide-react-native/icons/cloud-sun';
import Sun from 'lucide-react-native/icons/sun';
import type { Outcome } from '../domain/enums';

export const ICON_BY_OUTCOME: Record<Outcome, LucideIcon> = {
  well: Sun,
  mixed: CloudSun,
  not_done: CircleDashed,
};
