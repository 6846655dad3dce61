import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import type { ReactElement } from 'react';
import type { DayRecord } from '../../../domain/history';
import { useI18n } from '../../../i18n/I18nContext';
import { Section } from '../../../ui/Section';
import { NoteCard } from '../NoteCard';

export function NotesSection({ records }: { records: readonly DayRecord[] }): ReactElement | null {
  const { t } = useI18n();
  const notes = records.flatMap(({ mission: { date, kind }, checkIn }) =>
    checkIn?.note ? { date, kind, text: checkIn.note } : [],
  );
  if (notes.length === 0) return null;
  return (
    <Section title={t('progress.notes.title')} icon={NotebookPen}>
      {notes.map((note) => (
        <NoteCard key={note.date} {...note} />
      ))}
    </Section>
  );
}
