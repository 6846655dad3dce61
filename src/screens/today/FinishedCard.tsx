import Check from 'lucide-react-native/icons/check';
import Moon from 'lucide-react-native/icons/moon';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';
import type { DayRecord } from '../../domain/history';
import { useI18n } from '../../i18n/I18nContext';
import { useRootNavigation } from '../../navigation/routes';
import { undoSkip } from '../../store/commands/missions';
import { Button } from '../../ui/Button';
import { HeroCard } from '../../ui/HeroCard';
import { IconBadge } from '../../ui/Icon';
import { Heading, Text } from '../../ui/Text';
import { MOTION_DURATION_MS, radius, spacing, useColors } from '../../ui/theme/theme';
import { useRunCommand } from '../common/useRunCommand';

const BADGE_SIZE = 54;

/** Today's card once the mission is done or skipped. */
export function FinishedCard({ record }: { record: DayRecord }): ReactElement {
  const { mission, checkIn } = record;
  const { t } = useI18n();
  const colors = useColors();
  const navigation = useRootNavigation();
  const runCommand = useRunCommand();

  return (
    <HeroCard kind={mission.kind} minArtworkHeight={168}>
      <View style={styles.content}>
        <Animated.View
          entering={ZoomIn.duration(MOTION_DURATION_MS)}
          style={[styles.badgeRing, { backgroundColor: colors[mission.kind].container }]}
        >
          <IconBadge
            icon={checkIn ? Check : Moon}
            size={BADGE_SIZE}
            color={colors.onPrimary}
            backgroundColor={colors.primary}
          />
        </Animated.View>
        <Heading align="center">{t(checkIn ? 'today.done.title' : 'today.skipped.title')}</Heading>
        <Text variant="label" align="center" isSecondary>
          {t(checkIn ? `today.done.messages.${checkIn.outcome}` : 'today.skipped.message')}
        </Text>
        {checkIn ? (
          <Button
            label={t('today.done.edit')}
            variant="text"
            onPress={() => navigation.navigate('CheckIn', { date: mission.date })}
          />
        ) : (
          <Button
            label={t('today.skipped.undo')}
            variant="text"
            onPress={() => runCommand(undoSkip)}
          />
        )}
      </View>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  content: {
    alignItems: 'center',
    gap: spacing.xs,
    marginTop: -(spacing.xl + spacing.xs + BADGE_SIZE / 2),
    marginBottom: -spacing.md,
  },
  badgeRing: { padding: spacing.xs, borderRadius: radius.pill },
});
