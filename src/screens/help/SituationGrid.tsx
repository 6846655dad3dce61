import ShieldAlert from 'lucide-react-native/icons/shield-exclamation-point';
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { SITUATIONS } from '../../domain/enums';
import { useI18n } from '../../i18n/I18nContext';
import { useRootNavigation } from '../../navigation/routes';
import { IconBadge } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { radius, spacing, useColors, useIsLargeText } from '../../ui/theme/theme';
import { Touchable } from '../../ui/Touchable';
import { ICON_BY_SITUATION, TINT_BY_SITUATION } from './situations';

const BADGE_SIZE = 44;

interface TileProps {
  label: string;
  badge: ReactElement;
  style: ViewStyle;
  onPress(): void;
}

function Tile({ label, badge, style, onPress }: TileProps): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <Touchable
      role="button"
      aria-label={label}
      onPress={onPress}
      style={[styles.tile, isLargeText ? styles.fullWidth : styles.halfWidth, style]}
    >
      {badge}
      <Text variant="quote">{label}</Text>
    </Touchable>
  );
}

/** The five situations and the crisis tile: two columns, or one with large text. */
export function SituationGrid(): ReactElement {
  const { t } = useI18n();
  const colors = useColors();
  const navigation = useRootNavigation();
  return (
    <View style={styles.grid}>
      {SITUATIONS.map((situation) => {
        const { accent, container } = colors[TINT_BY_SITUATION[situation]];
        return (
          <Tile
            key={situation}
            label={t(`help.situations.${situation}`)}
            badge={
              <IconBadge
                icon={ICON_BY_SITUATION[situation]}
                size={BADGE_SIZE}
                color={accent}
                backgroundColor={colors.surface}
              />
            }
            style={{ backgroundColor: container, borderColor: container }}
            onPress={() => navigation.navigate('HelpFlow', { situation })}
          />
        );
      })}
      <Tile
        label={t('help.crisis.link')}
        badge={
          <IconBadge
            icon={ShieldAlert}
            size={BADGE_SIZE}
            color={colors.text}
            backgroundColor={colors.surfaceVariant}
          />
        }
        style={{ borderColor: colors.outline }}
        onPress={() => navigation.navigate('Crisis')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  tile: {
    justifyContent: 'space-between',
    gap: spacing.sm,
    padding: spacing.lg - 1,
    borderRadius: radius.card,
    borderWidth: 1,
  },
  halfWidth: { flexGrow: 1, flexBasis: '40%', minHeight: 140 },
  fullWidth: { width: '100%' },
});
