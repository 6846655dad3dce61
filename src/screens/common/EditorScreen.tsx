import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useI18n } from '../../i18n/I18nContext';
import { Button } from '../../ui/Button';
import { IconButton } from '../../ui/IconButton';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { MAX_FONT_SCALE } from '../../ui/theme/fontScale';
import { StackHeader } from './headers';

interface EditorScreenProps {
  title: string;
  /** Disables Save and says why. */
  errorMessage?: string;
  onSave(): void;
  /** For a saved record. Renders the confirm step, which performs the deletion. */
  renderDeleteDialog?(onCancel: () => void): ReactNode;
  children: ReactNode;
}

/** The frame of a modal form that adds or edits one record. */
export function EditorScreen({
  title,
  errorMessage,
  onSave,
  renderDeleteDialog,
  children,
}: EditorScreenProps): ReactElement {
  const { t } = useI18n();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const hasError = errorMessage !== undefined;
  const deleteButton = renderDeleteDialog && (
    <IconButton icon={Trash} label={t('common.delete')} onPress={() => setIsDialogOpen(true)} />
  );

  return (
    <Screen
      header={<StackHeader title={title} exitButton="close" action={deleteButton} />}
      footer={
        <>
          {hasError && (
            <Text
              variant="caption"
              align="center"
              isSecondary
              maxFontSizeMultiplier={MAX_FONT_SCALE.heading}
            >
              {errorMessage}
            </Text>
          )}
          <Button label={t('common.save')} isDisabled={hasError} onPress={onSave} />
        </>
      }
    >
      {children}
      {isDialogOpen && renderDeleteDialog?.(() => setIsDialogOpen(false))}
    </Screen>
  );
}
