import type { LucideIcon } from 'lucide-react-native';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import Hand from 'lucide-react-native/icons/hand';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Smile from 'lucide-react-native/icons/face-slightly-smiling';
import type { CareCategory } from '../domain/enums';

export const ICON_BY_CATEGORY: Record<CareCategory, LucideIcon> = {
  boundary: Hand,
  ask: MessageCircle,
  like: Smile,
  dislike: CircleMinus,
};
