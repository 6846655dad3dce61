import Calendar from 'lucide-react-native/icons/calendar';
import type { ReactElement } from 'react';
import { useI18n } from '../../i18n/I18nContext';
import { useRootNavigation } from '../../navigation/routes';
import { ListGroup } from '../../ui/ListGroup';
import { ListRow } from '../../ui/ListRow';
import { useSpecialDayHint } from './useSpecialDayHint';

/** The Care Plan's permanent entry to the list. */
export function SpecialDaysLink(): ReactElement {
  const { t } = useI18n();
  const navigation = useRootNavigation();
  const hint = useSpecialDayHint();
  return (
    <ListGroup>
      <ListRow
        icon={Calendar}
        title={t('specialDays.title')}
        description={hint ?? t('specialDays.description')}
        onPress={() => navigation.navigate('SpecialDays')}
      />
    </ListGroup>
  );
}
