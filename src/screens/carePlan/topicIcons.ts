import type { LucideIcon } from 'lucide-react-native';
import Backpack from 'lucide-react-native/icons/backpack';
import BookOpen from 'lucide-react-native/icons/book-open';
import Briefcase from 'lucide-react-native/icons/briefcase';
import Camera from 'lucide-react-native/icons/camera';
import CloudLightning from 'lucide-react-native/icons/cloud-lightning';
import Drama from 'lucide-react-native/icons/drama';
import Gift from 'lucide-react-native/icons/gift';
import HandHelping from 'lucide-react-native/icons/hand-helping';
import House from 'lucide-react-native/icons/house';
import MapPin from 'lucide-react-native/icons/map-pin';
import Megaphone from 'lucide-react-native/icons/megaphone';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import PartyPopper from 'lucide-react-native/icons/party-popper';
import Shirt from 'lucide-react-native/icons/shirt';
import Signpost from 'lucide-react-native/icons/signpost';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import Users from 'lucide-react-native/icons/users';
import Utensils from 'lucide-react-native/icons/utensils';
import Wallet from 'lucide-react-native/icons/wallet';
import type { Topic } from '../../domain/enums';

export const ICON_BY_TOPIC: Record<Topic, LucideIcon> = {
  touch: HandHelping,
  surprises: PartyPopper,
  gifts: Gift,
  publicAttention: Megaphone,
  messaging: MessageSquareText,
  work: Briefcase,
  family: House,
  money: Wallet,
  appearance: Shirt,
  food: Utensils,
  pastConflict: CloudLightning,
  belongings: Backpack,
  goingOut: MapPin,
  photos: Camera,
  friends: Users,
  health: Stethoscope,
  personalHistory: BookOpen,
  futurePlans: Signpost,
  jokes: Drama,
};
