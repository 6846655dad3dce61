import { getLocalDate } from '../../domain/clock';
import type { HelpMemory } from '../../domain/schemas';
import { useI18n } from '../../i18n/I18nContext';
import { useAppState, useServices } from '../../store/hooks';

interface MemoryLabels {
  title: string;
  dateText: string;
  /** The date and the first observation. */
  summary: string;
}

export function useMemoryLabels({ situation, noticed, savedAt }: HelpMemory): MemoryLabels {
  const { t, formatPastDate } = useI18n();
  const { clock } = useServices();
  const today = useAppState((state) => state.today);
  const dateText = formatPastDate(getLocalDate(clock, Date.parse(savedAt)), today);
  const [observation] = noticed;
  return {
    title: t(`help.situations.${situation}`),
    dateText,
    summary: observation ? `${dateText} · ${t(`helpCards.observations.${observation}`)}` : dateText,
  };
}
