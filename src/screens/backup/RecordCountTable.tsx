import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { countRecords } from '../../database/userData';
import type { UserData } from '../../domain/schemas';
import { useI18n } from '../../i18n/I18nContext';
import { useQuery } from '../../store/hooks';
import { Card } from '../../ui/Card';
import { Text } from '../../ui/Text';
import { spacing, useColors, useIsLargeText } from '../../ui/theme/theme';

const COLLECTIONS = ['missions', 'checkIns', 'careItems', 'specialDays', 'helpMemories'] as const;

interface CountRowProps {
  label: string;
  currentCount: number;
  backupCount: number;
}

function CountRow({ label, currentCount, backupCount }: CountRowProps): ReactElement {
  const { t, formatList, formatNumber } = useI18n();
  const isLargeText = useIsLargeText();
  const currentText = t('backup.counts.currentValue', { total: currentCount });
  const backupText = t('backup.counts.backupValue', { total: backupCount });
  const accessibilityLabel = formatList([label, currentText, backupText]);

  if (isLargeText) {
    return (
      <View accessible aria-label={accessibilityLabel}>
        <Text variant="label" weight="600">
          {label}
        </Text>
        <Text variant="caption" isSecondary>
          {currentText}
        </Text>
        <Text variant="caption">{backupText}</Text>
      </View>
    );
  }
  return (
    <View accessible aria-label={accessibilityLabel} style={styles.row}>
      <Text variant="label" style={styles.labelCell}>
        {label}
      </Text>
      <Text variant="label" align="end" isSecondary style={styles.currentCell}>
        {formatNumber(currentCount)}
      </Text>
      <Text variant="label" align="end" weight="600" style={styles.backupCell}>
        {formatNumber(backupCount)}
      </Text>
    </View>
  );
}

/** The number of stored records of each type, beside the number in `backupData`. */
export function RecordCountTable({ backupData }: { backupData: UserData }): ReactElement {
  const { t } = useI18n();
  const colors = useColors();
  const isLargeText = useIsLargeText();
  const currentCounts = useQuery(countRecords);
  return (
    <Card backgroundColor={colors.background}>
      {!isLargeText && (
        <View aria-hidden style={[styles.row, styles.header, { borderColor: colors.divider }]}>
          <View style={styles.labelCell} />
          <Text variant="caption" align="end" isSecondary style={styles.currentCell}>
            {t('backup.counts.current')}
          </Text>
          <Text variant="caption" align="end" weight="600" style={styles.backupCell}>
            {t('backup.counts.backup')}
          </Text>
        </View>
      )}
      {COLLECTIONS.map((collection) => (
        <CountRow
          key={collection}
          label={t(`backup.counts.${collection}`)}
          currentCount={currentCounts[collection]}
          backupCount={backupData[collection].length}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  header: { paddingBottom: spacing.sm, borderBottomWidth: 1 },
  labelCell: { flex: 1 },
  currentCell: { minWidth: '18%', fontVariant: ['tabular-nums'] },
  backupCell: { minWidth: '32%', fontVariant: ['tabular-nums'] },
});
