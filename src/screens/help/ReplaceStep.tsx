import Bookmark from 'lucide-react-native/icons/bookmark';
import Sparkles from 'lucide-react-native/icons/sparkles';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import type { Situation } from '../../domain/enums';
import { FREE_LIMITS } from '../../domain/limits';
import type { HelpMemory } from '../../domain/schemas';
import { useI18n } from '../../i18n/I18nContext';
import { Card } from '../../ui/Card';
import { ListGroup } from '../../ui/ListGroup';
import { ListRow } from '../../ui/ListRow';
import { screenStyles } from '../../ui/Screen';
import { SectionHeader } from '../../ui/Section';
import { Heading, Text } from '../../ui/Text';
import { spacing, useColors } from '../../ui/theme/theme';
import { useAnnouncement } from '../../ui/useAnnouncement';
import { ChoiceRow } from './ChoiceRow';
import { TINT_BY_SITUATION } from './situations';
import { useExitFlow } from './useExitFlow';
import { useHelpMemories } from './useHelpMemories';
import { useMemoryLabels } from './useMemoryLabels';

interface MemoryChoiceProps {
  memory: HelpMemory;
  isSelected: boolean;
  onPress(): void;
}

function MemoryChoice({ memory, ...choice }: MemoryChoiceProps): ReactElement {
  const { title, summary } = useMemoryLabels(memory);
  return <ChoiceRow role="radio" title={title} description={summary} {...choice} />;
}

interface ReplaceStepProps {
  situation: Situation;
  selectedMemoryId: string | null;
  onSelect(memoryId: string): void;
  onOpenPro(): void;
}

/** The choices at the free limit. Pro and finishing precede the list, which is long after a lapse. */
export function ReplaceStep({
  situation,
  selectedMemoryId,
  onSelect,
  onOpenPro,
}: ReplaceStepProps): ReactElement {
  const { t } = useI18n();
  const { container } = useColors()[TINT_BY_SITUATION[situation]];
  const exitFlow = useExitFlow();
  const { rows: memories, loadNextPage } = useHelpMemories();
  useAnnouncement(t('help.limit.title'));

  return (
    <FlatList
      data={memories}
      extraData={selectedMemoryId}
      renderItem={({ item }) => (
        <MemoryChoice
          memory={item}
          isSelected={item.id === selectedMemoryId}
          onPress={() => onSelect(item.id)}
        />
      )}
      onEndReached={loadNextPage}
      contentContainerStyle={[screenStyles.content, styles.stack]}
      ListHeaderComponent={
        <View style={styles.stack}>
          <Card backgroundColor={container} contentStyle={styles.card}>
            <View style={styles.stack}>
              <Heading>{t('help.limit.title')}</Heading>
              <Text variant="label" isSecondary>
                {t('help.limit.message', { count: FREE_LIMITS.helpMemories })}
              </Text>
            </View>
            <ListGroup>
              <ListRow
                icon={X}
                title={t('help.notice.finish')}
                accessory="none"
                onPress={exitFlow}
              />
              <ListRow icon={Sparkles} title={t('help.limit.seePro')} onPress={onOpenPro} />
            </ListGroup>
          </Card>
          <SectionHeader icon={Bookmark} title={t('help.limit.choose')} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.sm },
  card: { gap: spacing.lg, padding: spacing.xl },
});
