import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MAX_EFFORT } from '../../domain/schemas';
import { useI18n } from '../../i18n/I18nContext';
import { RadioTiles } from '../../ui/RadioTiles';
import { Heading, Text } from '../../ui/Text';
import { spacing } from '../../ui/theme/theme';

const EFFORTS = Array.from({ length: MAX_EFFORT }, (_, index) => index + 1);

interface EffortScaleProps {
  value: number | null;
  onChange(effort: number): void;
}

export function EffortScale({ value, onChange }: EffortScaleProps): ReactElement {
  const { t, formatNumber } = useI18n();
  const options = EFFORTS.map((effort) => ({
    value: effort,
    label: formatNumber(effort),
    accessibilityLabel: t('today.checkIn.effortValue', { effort, maxEffort: MAX_EFFORT }),
  }));
  return (
    <View style={styles.scale}>
      <Heading variant="body" weight="600">
        {t('today.checkIn.effort')}
      </Heading>
      <RadioTiles
        label={t('today.checkIn.effort')}
        options={options}
        value={value}
        onChange={onChange}
      />
      <View style={styles.captions}>
        <Text variant="caption" isSecondary>
          {t('today.checkIn.effortLow')}
        </Text>
        <Text variant="caption" align="end" isSecondary>
          {t('today.checkIn.effortHigh')}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  scale: { gap: spacing.sm, marginVertical: spacing.xs },
  captions: { flexDirection: 'row', justifyContent: 'space-between', gap: spacing.md },
});
