import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Note } from '../../database/notes';
import { useI18n } from '../../i18n/I18nContext';
import { useRootNavigation } from '../../navigation/routes';
import { Icon } from '../../ui/Icon';
import { KindBadge } from '../../ui/kinds';
import { PressableCard } from '../../ui/PressableCard';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/theme/theme';

/** A note in full. Pressing it opens its day. */
export const NoteCard = memo(function NoteCard({ date, kind, text }: Note): ReactElement {
  const { t, formatDate, formatList } = useI18n();
  const navigation = useRootNavigation();
  const dateLabel = formatDate(date, 'weekdayAndDate');
  return (
    <PressableCard
      label={formatList([dateLabel, t(`common.kinds.${kind}`), text])}
      onPress={() => navigation.navigate('DayDetail', { date })}
      contentStyle={styles.content}
    >
      <View style={styles.header}>
        <KindBadge kind={kind} size={28} />
        <Text variant="caption" weight="500" isSecondary style={styles.date}>
          {dateLabel}
        </Text>
        <Icon icon={ChevronRight} size={18} isDirectional />
      </View>
      <Text variant="quote">{text}</Text>
    </PressableCard>
  );
});

const styles = StyleSheet.create({
  content: { gap: spacing.sm },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  date: { flex: 1 },
});
