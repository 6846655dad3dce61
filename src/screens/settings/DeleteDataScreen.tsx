import CreditCard from 'lucide-react-native/icons/credit-card';
import FileText from 'lucide-react-native/icons/file-text';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { normalizeText } from '../../domain/normalizeText';
import { useI18n } from '../../i18n/I18nContext';
import { deleteAllData } from '../../store/commands/deleteAllData';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { IconBadge } from '../../ui/Icon';
import { IconList } from '../../ui/IconList';
import { ListGroup } from '../../ui/ListGroup';
import { Screen } from '../../ui/Screen';
import { Heading, Text } from '../../ui/Text';
import { TextField } from '../../ui/TextField';
import { spacing, useColors } from '../../ui/theme/theme';
import { useShowToast } from '../../ui/Toast';
import { ExportBackupRow } from '../backup/ExportBackupRow';
import { StackHeader } from '../common/headers';
import { useRunCommand } from '../common/useRunCommand';

export function DeleteDataScreen(): ReactElement {
  const { t } = useI18n();
  const colors = useColors();
  const runCommand = useRunCommand();
  const showToast = useShowToast();
  const [typedText, setTypedText] = useState('');
  const word = t('settings.deleteData.confirmationWord');
  const isConfirmed = normalizeText(typedText) === normalizeText(word);

  function confirmDeletion(): Promise<void> {
    return runCommand((store) => {
      deleteAllData(store);
      showToast({ type: 'success', message: t('settings.deleteData.deleted') });
    }, t('settings.deleteData.failed'));
  }

  return (
    <Screen
      header={<StackHeader title={t('settings.deleteData.title')} />}
      footer={
        <Button
          label={t('settings.deleteData.title')}
          variant="destructive"
          isDisabled={!isConfirmed}
          onPress={confirmDeletion}
        />
      }
    >
      <Card backgroundColor={colors.boundary.container} contentStyle={styles.warning}>
        <IconBadge icon={Trash} size={56} color={colors.error} backgroundColor={colors.surface} />
        <Heading align="center">{t('settings.deleteData.heading')}</Heading>
        <Text align="center">{t('settings.deleteData.records')}</Text>
      </Card>
      <Card>
        <IconList
          items={[
            { icon: CreditCard, tint: 'appreciate', text: t('settings.deleteData.subscription') },
            { icon: FileText, tint: 'listen', text: t('settings.deleteData.backups') },
          ]}
        />
      </Card>
      <ListGroup>
        <ExportBackupRow />
      </ListGroup>
      <TextField
        label={t('settings.deleteData.confirmationLabel', { word })}
        value={typedText}
        onChangeText={setTypedText}
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="done"
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ warning: { alignItems: 'center', padding: spacing.xl } });
