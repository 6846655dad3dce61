import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { readHelpMemory } from '../../database/helpMemories';
import { useI18n } from '../../i18n/I18nContext';
import type { RouteProps } from '../../navigation/routes';
import { deleteHelpMemory } from '../../store/commands/helpMemories';
import { useStore } from '../../store/hooks';
import { Button } from '../../ui/Button';
import { Dialog } from '../../ui/Dialog';
import { HeroCard } from '../../ui/HeroCard';
import { IconButton } from '../../ui/IconButton';
import { Screen } from '../../ui/Screen';
import { Heading, Text } from '../../ui/Text';
import { useColors } from '../../ui/theme/theme';
import { useShowToast } from '../../ui/Toast';
import { StackHeader } from '../common/headers';
import { useRunCommand } from '../common/useRunCommand';
import { NoticedCard } from './NoticedCard';
import { SavedSteps } from './SavedSteps';
import { TINT_BY_SITUATION } from './situations';
import { useMemoryLabels } from './useMemoryLabels';

export function HelpMemoryScreen({ navigation, route }: RouteProps<'HelpMemory'>): ReactElement {
  const { memoryId } = route.params;
  const { t } = useI18n();
  const store = useStore();
  const runCommand = useRunCommand();
  const showToast = useShowToast();
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);

  // Read once, so that a deleted memory stays visible during the closing transition.
  const [memory] = useState(() => readHelpMemory(store.database, memoryId));
  const { situation } = memory;
  const { title, dateText } = useMemoryLabels(memory);
  const tint = TINT_BY_SITUATION[situation];
  const { accent } = useColors()[tint];

  function deleteMemory(): void {
    setIsConfirmingDelete(false);
    deleteHelpMemory(store, memoryId);
    showToast({ type: 'success', message: t('help.memory.deleted') });
    navigation.popTo('Tabs');
  }

  return (
    <Screen
      header={
        <StackHeader
          title={t('help.saved.title')}
          action={
            <IconButton
              icon={Trash}
              label={t('common.delete')}
              onPress={() => setIsConfirmingDelete(true)}
            />
          }
        />
      }
      footer={
        <Button
          label={t('help.memory.runAgain')}
          icon={RotateCcw}
          onPress={() => navigation.navigate('HelpFlow', { situation, memoryId })}
        />
      }
    >
      <View style={styles.hero}>
        <HeroCard kind={tint}>
          <View>
            <Text variant="label" weight="600" color={accent}>
              {dateText}
            </Text>
            <Heading>{title}</Heading>
          </View>
          <NoticedCard caption={t('help.memory.noticed')} noticed={memory.noticed} />
        </HeroCard>
      </View>
      <SavedSteps memory={memory} />
      {isConfirmingDelete && (
        <Dialog
          title={t('help.memory.deleteTitle')}
          message={t('help.memory.deleteMessage')}
          confirmLabel={t('common.delete')}
          isDestructive
          onConfirm={() => runCommand(deleteMemory, t('help.memory.deleteFailed'))}
          onCancel={() => setIsConfirmingDelete(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ hero: { minHeight: 370 } });
