import BookOpen from 'lucide-react-native/icons/book-open';
import Calendar from 'lucide-react-native/icons/calendar';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import type { ReactElement } from 'react';
import type { CalendarDate } from '../../domain/calendar';
import { useI18n } from '../../i18n/I18nContext';
import { useRootNavigation } from '../../navigation/routes';
import { ListGroup } from '../../ui/ListGroup';
import { ListRow } from '../../ui/ListRow';
import { useOpenProSheet } from '../common/useOpenProSheet';

interface ProgressLinksProps {
  weekStart: CalendarDate;
  isPro: boolean;
}

export function ProgressLinks({ weekStart, isPro }: ProgressLinksProps): ReactElement {
  const { t } = useI18n();
  const navigation = useRootNavigation();
  const openProSheet = useOpenProSheet();
  return (
    <ListGroup>
      <ListRow
        icon={BookOpen}
        title={t('progress.review.title')}
        onPress={() => navigation.navigate('WeeklyReview', { weekStart })}
      />
      <ListRow
        icon={NotebookPen}
        title={t('progress.notes.title')}
        onPress={() => navigation.navigate('Notes')}
      />
      {!isPro && (
        <ListRow
          icon={Calendar}
          title={t('progress.year.title')}
          description={t('progress.year.proDescription')}
          onPress={() => openProSheet('progressWeeks')}
        />
      )}
    </ListGroup>
  );
}
