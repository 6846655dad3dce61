import Upload from 'lucide-react-native/icons/upload';
import CreditCard from 'lucide-react-native/icons/credit-card';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Info from 'lucide-react-native/icons/info';
import NotebookText from 'lucide-react-native/icons/notebook-text';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Scale from 'lucide-react-native/icons/scale';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Trash from 'lucide-react-native/icons/trash';

/** Each section's `key` names a translation that has a `title` and a `text`. */
export const LEGAL_DOCUMENTS = {
  terms: {
    illustration: 'care',
    sections: [
      { key: 'legal.terms.scope', icon: Info, tint: 'repair' },
      { key: 'legal.terms.payment', icon: Sparkles, tint: 'appreciate' },
      { key: 'legal.terms.renewal', icon: RefreshCw, tint: 'listen' },
      { key: 'legal.terms.ownership', icon: NotebookText, tint: 'care' },
      { key: 'legal.terms.store', icon: Scale, tint: 'reconnect' },
    ],
  },
  privacy: {
    illustration: 'listen',
    sections: [
      { key: 'legal.privacy.collection', icon: Smartphone, tint: 'listen' },
      { key: 'legal.privacy.backups', icon: Upload, tint: 'care' },
      { key: 'legal.privacy.discretion', icon: EyeOff, tint: 'repair' },
      { key: 'legal.privacy.purchases', icon: CreditCard, tint: 'appreciate' },
      { key: 'legal.privacy.deletion', icon: Trash, tint: 'reconnect' },
    ],
  },
} as const;
