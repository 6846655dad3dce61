import Calendar from 'lucide-react-native/icons/calendar';
import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import NotebookText from 'lucide-react-native/icons/notebook-text';
import Shuffle from 'lucide-react-native/icons/shuffle';
import type { ReactElement } from 'react';
import { useI18n } from '../../i18n/I18nContext';
import { IconList } from '../../ui/IconList';

export function BenefitList(): ReactElement {
  const { t } = useI18n();
  return (
    <IconList
      items={[
        { icon: Shuffle, tint: 'listen', text: t('pro.benefits.choices') },
        { icon: NotebookText, tint: 'care', text: t('pro.benefits.memories') },
        { icon: Lightbulb, tint: 'appreciate', text: t('pro.benefits.learning') },
        { icon: ChartNoAxesColumn, tint: 'repair', text: t('pro.benefits.progress') },
        { icon: Calendar, tint: 'reconnect', text: t('pro.benefits.headsUp') },
      ]}
    />
  );
}
