import memoizeOne from 'memoize-one';
import { useState } from 'react';
import type { CalendarDate } from '../../domain/calendar';
import type { CareItemDraft } from '../../domain/careItemDraft';
import { TOPICS, type Topic } from '../../domain/enums';
import type { CareItem } from '../../domain/schemas';
import { toggleValue } from '../../domain/toggleValue';
import { createLocaleTopicMatcher } from '../../i18n/createLocaleTopicMatcher';
import { useI18n } from '../../i18n/I18nContext';
import { useAppState } from '../../store/hooks';

export interface CareItemDraftControls {
  draft: CareItemDraft;
  hasChanges: boolean;
  /** The saved or matched topics. Listed first, and fixed once the user selects manually. */
  leadingTopics: readonly Topic[];
  /** Whether the topics still follow the typed words. */
  isPreselecting: boolean;
  updateDraft(changes: Partial<CareItemDraft>): void;
  changeWords(partnerWords: string): void;
  toggleTopic(topic: Topic): void;
  toggleWithoutTopic(): void;
}

const getTopicMatcher = memoizeOne(createLocaleTopicMatcher);

function createDraft(savedItem: CareItem | undefined, today: CalendarDate): CareItemDraft {
  if (savedItem) {
    const isWithoutTopic = savedItem.category === 'boundary' && savedItem.topics.length === 0;
    return { ...savedItem, isWithoutTopic };
  }
  return {
    category: null,
    partnerWords: '',
    topics: [],
    isWithoutTopic: false,
    heardOn: today,
    note: '',
  };
}

/** Holds the form's values. Newly typed words add their topics until the user selects manually. */
export function useCareItemDraft(savedItem: CareItem | undefined): CareItemDraftControls {
  const { locale } = useI18n();
  const today = useAppState((state) => state.today);
  const [initialDraft] = useState(() => createDraft(savedItem, today));
  const [draft, setDraft] = useState(initialDraft);
  const [leadingTopics, setLeadingTopics] = useState(initialDraft.topics);
  const [isPreselecting, setIsPreselecting] = useState(true);

  function updateDraft(changes: Partial<CareItemDraft>): void {
    setDraft((current) => ({ ...current, ...changes }));
  }

  return {
    draft,
    hasChanges: JSON.stringify(draft) !== JSON.stringify(initialDraft),
    leadingTopics,
    isPreselecting,
    updateDraft,
    changeWords(partnerWords) {
      updateDraft({ partnerWords });
      if (!isPreselecting) return;
      const matchTopics = getTopicMatcher(locale);
      // The user has already accepted or declined the topics that the saved words match.
      const reviewedTopics = [...initialDraft.topics, ...matchTopics(initialDraft.partnerWords)];
      const newTopics = matchTopics(partnerWords).filter(
        (topic) => !reviewedTopics.includes(topic),
      );
      const topics = [...initialDraft.topics, ...newTopics];
      setLeadingTopics(topics);
      updateDraft({ topics, isWithoutTopic: initialDraft.isWithoutTopic && topics.length === 0 });
    },
    toggleTopic(topic) {
      const topics = toggleValue(draft.topics, topic, TOPICS);
      setIsPreselecting(false);
      updateDraft({ topics, isWithoutTopic: false });
    },
    toggleWithoutTopic() {
      setIsPreselecting(false);
      updateDraft({ topics: [], isWithoutTopic: !draft.isWithoutTopic });
    },
  };
}
