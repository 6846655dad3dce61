import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { CalendarDate } from '../../domain/calendar';
import type { Topic } from '../../domain/enums';
import type { CareItem } from '../../domain/schemas';
import type { I18n } from '../../i18n/createI18n';
import { useI18n } from '../../i18n/I18nContext';
import { useRootNavigation } from '../../navigation/routes';
import { useAppState } from '../../store/hooks';
import { DeletableCard } from '../../ui/DeletableCard';
import { Text } from '../../ui/Text';
import { spacing, useColors } from '../../ui/theme/theme';
import { DeleteCareItemDialog } from './DeleteCareItemDialog';

function describeBlockedTopics({ t, formatList }: I18n, topics: readonly Topic[]): string {
  if (topics.length === 0) return t('carePlan.blocksNothing');
  const labels = topics.map((topic) => t(`carePlan.topics.${topic}`));
  return t('carePlan.neverSuggested', { topics: formatList(labels) });
}

function describeHeardOn(
  { t, formatPastDate }: I18n,
  date: CalendarDate,
  today: CalendarDate,
): string {
  if (date === today) return t('carePlan.heardToday');
  return t('carePlan.heardOn', { date: formatPastDate(date, today) });
}

export const CareItemCard = memo(function CareItemCard({
  careItem,
}: {
  careItem: CareItem;
}): ReactElement {
  const { id, category, partnerWords, topics, heardOn, note } = careItem;
  const i18n = useI18n();
  const { boundary } = useColors();
  const navigation = useRootNavigation();
  const today = useAppState((state) => state.today);

  const isBoundary = category === 'boundary';
  const quote = i18n.formatQuote(partnerWords);
  const blockedText = isBoundary ? describeBlockedTopics(i18n, topics) : '';
  const heardText = heardOn ? describeHeardOn(i18n, heardOn, today) : '';
  const detailText = [heardText, note].filter(Boolean).join(' · ');

  return (
    <DeletableCard
      label={i18n.formatList([quote, blockedText, heardText, note].filter(Boolean))}
      onPress={() => navigation.navigate('CareItemForm', { careItemId: id })}
      renderDeleteDialog={(onCancel) => (
        <DeleteCareItemDialog careItem={careItem} onCancel={onCancel} />
      )}
      backgroundColor={isBoundary ? boundary.container : undefined}
      contentStyle={styles.content}
    >
      <Text variant="quote">{quote}</Text>
      {isBoundary && (
        <Text variant="caption" weight="500" color={boundary.accent}>
          {blockedText}
        </Text>
      )}
      {detailText !== '' && (
        <Text variant="caption" isSecondary>
          {detailText}
        </Text>
      )}
    </DeletableCard>
  );
});

const styles = StyleSheet.create({ content: { gap: spacing.xs } });
