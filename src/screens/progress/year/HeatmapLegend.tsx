import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { KINDS, type Kind } from '../../../domain/enums';
import { useI18n } from '../../../i18n/I18nContext';
import { IconBadge } from '../../../ui/Icon';
import { ICON_BY_KIND } from '../../../ui/kinds';
import { Text } from '../../../ui/Text';
import { spacing, useColors } from '../../../ui/theme/theme';

/** Each kind's color, icon and total. `actKinds` has one entry for each act in the heatmap. */
export function HeatmapLegend({ actKinds }: { actKinds: readonly Kind[] }): ReactElement {
  const { t, formatNumber } = useI18n();
  const colors = useColors();
  return (
    <View style={styles.legend}>
      {KINDS.map((kind) => (
        <View key={kind} accessible style={styles.entry}>
          <IconBadge
            icon={ICON_BY_KIND[kind]}
            size={24}
            color={colors.text}
            backgroundColor={colors[kind].fill}
          />
          <Text variant="caption" isSecondary>
            {t(`common.kinds.${kind}`)}
          </Text>
          <Text variant="caption" weight="600" style={styles.count}>
            {formatNumber(actKinds.filter((actKind) => actKind === kind).length)}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.sm },
  entry: {
    minWidth: '50%',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingEnd: spacing.sm,
  },
  count: { flexShrink: 0 },
});
