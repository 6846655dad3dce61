import NotebookText from 'lucide-react-native/icons/notebook-text';
import type { ReactElement } from 'react';
import { FREE_LIMITS } from '../../domain/limits';
import { useI18n } from '../../i18n/I18nContext';
import { useRootNavigation } from '../../navigation/routes';
import { useAppState } from '../../store/hooks';
import { selectCanAddCareItem } from '../../store/selectors';
import { Banner } from '../../ui/Banner';

/** Appears at the free limit, and over it after a lapse or an import. */
export function LimitNote(): ReactElement | null {
  const { t } = useI18n();
  const navigation = useRootNavigation();
  const canAddCareItem = useAppState(selectCanAddCareItem);
  const isOverLimit = useAppState((state) => state.careItems.length > FREE_LIMITS.careItems);
  if (canAddCareItem) return null;

  return (
    <Banner
      icon={NotebookText}
      type="info"
      title={t('carePlan.limit.title')}
      message={t(isOverLimit ? 'carePlan.limit.exceeded' : 'carePlan.limit.reached')}
      action={{
        label: t('carePlan.topicsToAvoid.title'),
        onPress: () => navigation.navigate('TopicsToAvoid'),
      }}
    />
  );
}
