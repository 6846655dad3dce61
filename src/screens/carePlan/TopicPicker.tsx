import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TOPICS } from '../../domain/enums';
import { useI18n } from '../../i18n/I18nContext';
import { Button } from '../../ui/Button';
import { Chip } from '../../ui/Chip';
import { Heading, Text } from '../../ui/Text';
import { spacing } from '../../ui/theme/theme';
import type { CareItemDraftControls } from './useCareItemDraft';

const COLLAPSED_TOPIC_COUNT = 6;

const QUESTION_BY_CATEGORY = {
  boundary: 'boundary',
  ask: 'preferred',
  like: 'preferred',
  dislike: 'dislike',
} as const;

/** The topic chips. The collapsed list always includes every selected topic. */
export function TopicPicker({ controls }: { controls: CareItemDraftControls }): ReactElement {
  const { draft, leadingTopics, isPreselecting, toggleTopic, toggleWithoutTopic } = controls;
  const { t } = useI18n();
  const [isExpanded, setIsExpanded] = useState(false);

  const orderedTopics = [...new Set([...leadingTopics, ...TOPICS])];
  const visibleTopics = isExpanded
    ? orderedTopics
    : orderedTopics.slice(0, Math.max(COLLAPSED_TOPIC_COUNT, leadingTopics.length));
  const isBoundary = draft.category === 'boundary';
  const question = draft.category ? QUESTION_BY_CATEGORY[draft.category] : 'general';
  const manualHint = isBoundary ? 'required' : 'optional';
  const hint = isPreselecting && draft.topics.length > 0 ? 'preselected' : manualHint;

  return (
    <View style={styles.picker}>
      <View>
        <Heading variant="body" weight="600">
          {t(`carePlan.form.topicsQuestion.${question}`)}
        </Heading>
        <Text variant="caption" isSecondary>
          {t(`carePlan.form.topicsHint.${hint}`)}
        </Text>
      </View>
      <View style={styles.chips}>
        {visibleTopics.map((topic) => (
          <Chip
            key={topic}
            label={t(`carePlan.topics.${topic}`)}
            isSelected={draft.topics.includes(topic)}
            onPress={() => toggleTopic(topic)}
          />
        ))}
        {visibleTopics.length < TOPICS.length && (
          <Button
            label={t('carePlan.form.moreTopics')}
            variant="text"
            onPress={() => setIsExpanded(true)}
          />
        )}
        {isBoundary && (
          <Chip
            label={t('carePlan.form.noTopic')}
            isSelected={draft.isWithoutTopic}
            onPress={toggleWithoutTopic}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: spacing.md, marginVertical: spacing.xs },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
