import type { LucideIcon } from 'lucide-react-native';
import CloudFog from 'lucide-react-native/icons/cloud-fog';
import CloudRain from 'lucide-react-native/icons/cloud-rain';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import Undo2 from 'lucide-react-native/icons/undo-2';
import Wind from 'lucide-react-native/icons/wind';
import type { Kind, Situation } from '../../domain/enums';

/** The kind whose colors and landscape each situation uses. */
export const TINT_BY_SITUATION: Record<Situation, Kind> = {
  upset: 'listen',
  argued: 'repair',
  distant: 'reconnect',
  saidWrong: 'appreciate',
  stressed: 'care',
};

export const ICON_BY_SITUATION: Record<Situation, LucideIcon> = {
  upset: CloudRain,
  argued: MessagesSquare,
  distant: CloudFog,
  saidWrong: Undo2,
  stressed: Wind,
};
