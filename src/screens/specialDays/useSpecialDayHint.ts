import { findNearestTiming } from '../../domain/specialDays';
import { useI18n } from '../../i18n/I18nContext';
import { useAppState } from '../../store/hooks';

/** Returns the approximate timing of the nearest special day, never its label, or else null. */
export function useSpecialDayHint(): string | null {
  const { t } = useI18n();
  const timing = useAppState((state) => findNearestTiming(state.specialDays, state.today));
  return timing && t(`specialDays.hints.${timing}`);
}
