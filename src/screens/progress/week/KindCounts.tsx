import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { KINDS } from '../../../domain/enums';
import { filterByKind, type CompletedAct } from '../../../domain/progress/acts';
import { useI18n } from '../../../i18n/I18nContext';
import { Card } from '../../../ui/Card';
import { KindBadge } from '../../../ui/kinds';
import { Text } from '../../../ui/Text';
import { spacing } from '../../../ui/theme/theme';

export function KindCounts({ acts }: { acts: readonly CompletedAct[] }): ReactElement {
  const { t, formatList, formatNumber } = useI18n();
  return (
    <Card>
      {KINDS.map((kind) => {
        const label = t(`common.kinds.${kind}`);
        const count = filterByKind(acts, kind).length;
        return (
          <View
            key={kind}
            accessible
            aria-label={formatList([label, t('progress.actCount', { count })])}
            style={styles.row}
          >
            <KindBadge kind={kind} size={28} />
            <Text variant="label" weight="500" style={styles.label}>
              {label}
            </Text>
            <Text variant="label" weight="600" isSecondary={count === 0}>
              {formatNumber(count)}
            </Text>
          </View>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  label: { flex: 1 },
});
