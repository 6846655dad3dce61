import Calendar from 'lucide-react-native/icons/calendar';
import type { ReactElement } from 'react';
import { useI18n } from '../../i18n/I18nContext';
import { useRootNavigation } from '../../navigation/routes';
import { ListRow } from '../../ui/ListRow';
import { useSpecialDayHint } from './useSpecialDayHint';

/** A row on Today, shown only while a special day is near. It omits the day's label. */
export function SpecialDayHintRow(): ReactElement | null {
  const { t } = useI18n();
  const navigation = useRootNavigation();
  const hint = useSpecialDayHint();
  if (!hint) return null;
  return (
    <ListRow
      icon={Calendar}
      title={t('specialDays.hintTitle')}
      description={hint}
      onPress={() => navigation.navigate('SpecialDays')}
    />
  );
}
