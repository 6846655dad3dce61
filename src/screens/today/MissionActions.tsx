import Check from 'lucide-react-native/icons/check';
import Shuffle from 'lucide-react-native/icons/shuffle';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { CalendarDate } from '../../domain/calendar';
import { useI18n } from '../../i18n/I18nContext';
import { useRootNavigation } from '../../navigation/routes';
import { chooseAlternate, skipMission } from '../../store/commands/missions';
import { useAppState } from '../../store/hooks';
import { selectRemainingAlternateCount } from '../../store/selectors';
import { Button } from '../../ui/Button';
import { spacing, useIsLargeText } from '../../ui/theme/theme';
import { useOpenProSheet } from '../common/useOpenProSheet';
import { useRunCommand } from '../common/useRunCommand';

export function DoneButton({ date }: { date: CalendarDate }): ReactElement {
  const { t } = useI18n();
  const navigation = useRootNavigation();
  return (
    <Button
      label={t('today.actions.done')}
      icon={Check}
      onPress={() => navigation.navigate('CheckIn', { date })}
    />
  );
}

export function SecondaryActions(): ReactElement {
  const { t } = useI18n();
  const runCommand = useRunCommand();
  const openProSheet = useOpenProSheet();
  const isLargeText = useIsLargeText();
  const remainingCount = useAppState(selectRemainingAlternateCount);

  function showAlternate(): Promise<void> {
    return runCommand((store) => {
      const { status } = chooseAlternate(store);
      if (status === 'limitReached') openProSheet('alternatesPerDay', showAlternate);
    });
  }

  return (
    <View style={[styles.actions, !isLargeText && styles.row]}>
      <Button
        label={t('today.actions.anotherChoice')}
        detail={
          Number.isFinite(remainingCount)
            ? t('today.actions.alternatesLeft', { count: remainingCount })
            : undefined
        }
        icon={Shuffle}
        variant="secondary"
        onPress={showAlternate}
        style={styles.anotherChoice}
      />
      <Button
        label={t('today.actions.skip')}
        variant="secondary"
        onPress={() => runCommand(skipMission)}
        style={styles.skip}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.sm },
  row: { flexDirection: 'row' },
  anotherChoice: { flexGrow: 1, flexShrink: 1 },
  skip: { minWidth: 84 },
});
