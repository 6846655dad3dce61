import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getPrompt, PROMPTS } from '../../catalog/prompts';
import { useI18n } from '../../i18n/I18nContext';
import { useAppState } from '../../store/hooks';
import { selectTodayRecord } from '../../store/selectors';
import { Icon, IconBadge } from '../../ui/Icon';
import { Illustration } from '../../ui/illustrations/Illustration';
import { ICON_BY_KIND } from '../../ui/kinds';
import { Text } from '../../ui/Text';
import { MAX_FONT_SCALE } from '../../ui/theme/fontScale';
import { radius, spacing, useColors, useIsDark } from '../../ui/theme/theme';

const APP_ICON_TINT_ROWS = [
  ['appreciate', 'repair'],
  ['reconnect', 'listen'],
] as const;

function MediumWidget(): ReactElement {
  const { t } = useI18n();
  const mission = useAppState(selectTodayRecord)?.mission;
  const { id: promptId, kind } = mission ? getPrompt(mission.promptId) : PROMPTS[0]!;
  const { accent, container } = useColors()[kind];
  return (
    <View style={[styles.widget, { backgroundColor: container }]}>
      <View style={styles.widgetContent}>
        <View style={styles.kindLabel}>
          <Icon icon={ICON_BY_KIND[kind]} size={16} color={accent} />
          <Text
            variant="caption"
            weight="600"
            color={accent}
            maxFontSizeMultiplier={MAX_FONT_SCALE.illustration}
          >
            {t(`common.kinds.${kind}`)}
          </Text>
        </View>
        <Text variant="quote" maxFontSizeMultiplier={MAX_FONT_SCALE.illustration}>
          {t(`prompts.${promptId}.widgetText`)}
        </Text>
      </View>
      <Illustration kind={kind} style={styles.artwork} />
    </View>
  );
}

function SmallWidget(): ReactElement {
  const { t } = useI18n();
  const colors = useColors();
  return (
    <View style={[styles.widget, styles.smallWidget, { backgroundColor: colors.background }]}>
      <View style={styles.widgetContent}>
        <IconBadge
          icon={Check}
          size={32}
          color={colors.onPrimary}
          backgroundColor={colors.primary}
        />
        <Text variant="quote" maxFontSizeMultiplier={MAX_FONT_SCALE.illustration}>
          {t('today.done.title')}
        </Text>
      </View>
    </View>
  );
}

/** A decorative home screen with both widget sizes. Its text does not scale. */
export function HomeScreenIllustration({ appIconRadius }: { appIconRadius: number }): ReactElement {
  const colors = useColors();
  const backgroundColor = useIsDark() ? colors.divider : colors.outline;
  return (
    <View aria-hidden testID="illustration" style={[styles.wallpaper, { backgroundColor }]}>
      <MediumWidget />
      <View style={styles.row}>
        <SmallWidget />
        <View style={styles.appIconGrid}>
          {APP_ICON_TINT_ROWS.map((tints, rowIndex) => (
            <View key={rowIndex} style={styles.appIconRow}>
              {tints.map((tint) => (
                <View
                  key={tint}
                  style={[
                    styles.appIcon,
                    { borderRadius: appIconRadius, backgroundColor: colors[tint].fill },
                  ]}
                />
              ))}
            </View>
          ))}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  wallpaper: { gap: spacing.lg, padding: spacing.xl, borderRadius: radius.hero },
  row: { flexDirection: 'row', gap: spacing.lg },
  widget: { flexDirection: 'row', minHeight: 132, borderRadius: radius.card, overflow: 'hidden' },
  smallWidget: { flex: 1, minWidth: 132 },
  widgetContent: { flex: 1, justifyContent: 'space-between', gap: spacing.sm, padding: spacing.lg },
  kindLabel: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  artwork: { width: '36%' },
  appIconGrid: { flex: 1, justifyContent: 'space-around' },
  appIconRow: { flexDirection: 'row', justifyContent: 'space-around' },
  appIcon: { width: '38%', maxWidth: 48, aspectRatio: 1 },
});
