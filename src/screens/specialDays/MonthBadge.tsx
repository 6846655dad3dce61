import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { KINDS, type DayWindow } from '../../domain/enums';
import type { SpecialDay } from '../../domain/schemas';
import { getDateInMonth } from '../../domain/specialDays';
import { useI18n } from '../../i18n/I18nContext';
import { Text } from '../../ui/Text';
import { radius, spacing, useColors } from '../../ui/theme/theme';

const SEGMENT_WINDOWS: readonly DayWindow[] = ['early', 'mid', 'late'];

/** A month's name above three segments, of which the one for `window` is filled. */
export function MonthBadge({ month, window }: Pick<SpecialDay, 'month' | 'window'>): ReactElement {
  const { formatDate } = useI18n();
  const tint = KINDS[month % KINDS.length] ?? 'appreciate';
  const { accent, container, fill } = useColors()[tint];
  return (
    <View style={[styles.badge, { backgroundColor: container }]}>
      <Text variant="quote" color={accent}>
        {formatDate(getDateInMonth(month), 'shortMonth')}
      </Text>
      <View style={styles.segments}>
        {SEGMENT_WINDOWS.map((segmentWindow) => (
          <View
            key={segmentWindow}
            style={[styles.segment, { backgroundColor: segmentWindow === window ? accent : fill }]}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 64,
    minHeight: 64,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.sm,
    borderRadius: radius.field,
  },
  segments: { flexDirection: 'row', gap: 3 },
  segment: { width: 10, height: 4, borderRadius: radius.pill },
});
