import Bookmark from 'lucide-react-native/icons/bookmark';
import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import type { HelpMemory } from '../../domain/schemas';
import { useI18n } from '../../i18n/I18nContext';
import { useRootNavigation } from '../../navigation/routes';
import { ListGroup } from '../../ui/ListGroup';
import { ListRow } from '../../ui/ListRow';
import { Screen, screenStyles } from '../../ui/Screen';
import { SectionHeader } from '../../ui/Section';
import { spacing } from '../../ui/theme/theme';
import { TabHeader } from '../common/headers';
import { SituationGrid } from './SituationGrid';
import { useHelpMemories } from './useHelpMemories';
import { useMemoryLabels } from './useMemoryLabels';

function MemoryRow({ memory }: { memory: HelpMemory }): ReactElement {
  const navigation = useRootNavigation();
  const { title, summary } = useMemoryLabels(memory);
  return (
    <ListGroup>
      <ListRow
        icon={Bookmark}
        title={title}
        description={summary}
        onPress={() => navigation.navigate('HelpMemory', { memoryId: memory.id })}
      />
    </ListGroup>
  );
}

export function HelpScreen(): ReactElement {
  const { t } = useI18n();
  const { rows: memories, loadNextPage } = useHelpMemories();
  return (
    <Screen layout="tab" isScrollable={false}>
      <FlatList
        testID="memories"
        data={memories}
        renderItem={({ item }) => <MemoryRow memory={item} />}
        onEndReached={loadNextPage}
        contentContainerStyle={[screenStyles.content, styles.content]}
        ListHeaderComponent={
          <View style={styles.header}>
            <TabHeader title={t('help.title')} subtitle={t('help.subtitle')} />
            <SituationGrid />
            <SectionHeader title={t('help.saved.title')} />
          </View>
        }
        ListEmptyComponent={
          <ListGroup>
            <ListRow
              icon={Bookmark}
              title={t('help.saved.emptyTitle')}
              description={t('help.saved.emptyMessage')}
            />
          </ListGroup>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm, paddingBottom: spacing.lg },
  header: { gap: spacing.md },
});
