import { useIsFocused } from '@react-navigation/native';
import type { Mission } from '../../domain/schemas';
import { useI18n } from '../../i18n/I18nContext';
import { useAppState } from '../../store/hooks';
import { selectTodayRecord } from '../../store/selectors';
import { useAnnouncement } from '../../ui/useAnnouncement';

/** Speaks today's prompt or result. As its own component, a focus change renders nothing else. */
export function MissionAnnouncer(): null {
  const { t } = useI18n();
  const isFocused = useIsFocused();
  const mission = useAppState(selectTodayRecord)?.mission;

  function describeMission({ status, promptId }: Mission): string {
    return status === 'pending' ? t(`prompts.${promptId}.text`) : t(`today.${status}.title`);
  }

  useAnnouncement(mission && isFocused ? describeMission(mission) : undefined);
  return null;
}
