import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View, type ListRenderItemInfo } from 'react-native';
import { readNotes, type Note } from '../../database/notes';
import { getMonthStart } from '../../domain/calendar';
import { useI18n } from '../../i18n/I18nContext';
import type { Database } from '../../services/Database';
import { IllustratedMessage } from '../../ui/IllustratedMessage';
import { Screen, screenStyles } from '../../ui/Screen';
import { SectionHeader } from '../../ui/Section';
import { spacing } from '../../ui/theme/theme';
import { StackHeader } from '../common/headers';
import { usePagedQuery } from '../common/usePagedQuery';
import { NoteCard } from './NoteCard';
import { OpenTodayButton } from './OpenTodayButton';

const INITIAL_ROW_COUNT = 7;

function readNotePage(database: Database, maxCount: number, lastNote?: Note): Note[] {
  return readNotes(database, maxCount, lastNote?.date);
}

export function NotesScreen(): ReactElement {
  const { t, formatDate } = useI18n();
  const { rows: notes, loadNextPage } = usePagedQuery(readNotePage);
  const header = <StackHeader title={t('progress.notes.title')} />;

  if (notes.length === 0) {
    return (
      <Screen header={header}>
        <IllustratedMessage
          illustration="care"
          title={t('progress.notes.emptyTitle')}
          message={t('progress.notes.emptyMessage')}
        >
          <OpenTodayButton />
        </IllustratedMessage>
      </Screen>
    );
  }

  function renderNote({ item, index }: ListRenderItemInfo<Note>): ReactElement {
    const newerNote = notes[index - 1];
    const isFirstInMonth = !newerNote || item.date < getMonthStart(newerNote.date, 0);
    return (
      <View style={styles.row}>
        {isFirstInMonth && <SectionHeader title={formatDate(item.date, 'monthAndYear')} />}
        <NoteCard {...item} />
      </View>
    );
  }

  return (
    <Screen header={header} isScrollable={false}>
      <FlatList
        testID="notes"
        data={notes}
        keyExtractor={({ date }) => date}
        renderItem={renderNote}
        initialNumToRender={INITIAL_ROW_COUNT}
        onEndReached={loadNextPage}
        contentContainerStyle={screenStyles.column}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ row: { gap: spacing.sm, paddingBottom: spacing.md } });
