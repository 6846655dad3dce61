import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Note } from '../../../database/notes';
import { useI18n } from '../../../i18n/I18nContext';
import { useRootNavigation } from '../../../navigation/routes';
import { Card } from '../../../ui/Card';
import { Icon } from '../../../ui/Icon';
import { KindBadge } from '../../../ui/kinds';
import { Text } from '../../../ui/Text';
import { radius, spacing } from '../../../ui/theme/theme';
import { Touchable } from '../../../ui/Touchable';

/** A note in full. Pressing it opens its day. */
export const NoteCard = memo(function NoteCard({ date, kind, text }: Note): ReactElement {
  const { t, formatDate, formatList } = useI18n();
  const navigation = useRootNavigation();
  const dateLabel = formatDate(date, 'weekdayAndDate');
  return (
    <Card contentStyle={styles.card}>
      <Touchable
        role="button"
        aria-label={formatList([dateLabel, t(`common.kinds.${kind}`), text])}
        onPress={() => navigation.navigate('DayDetail', { date })}
        style={styles.button}
      >
        <View style={styles.header}>
          <KindBadge kind={kind} size={28} />
          <Text variant="caption" weight="500" isSecondary style={styles.date}>
            {dateLabel}
          </Text>
          <Icon icon={ChevronRight} size={18} isDirectional />
        </View>
        <Text variant="quote">{text}</Text>
      </Touchable>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { padding: 0 },
  button: { gap: spacing.sm, padding: spacing.lg, borderRadius: radius.card },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  date: { flex: 1 },
});
