import { useEffect, useState } from 'react';
import { readNotes, type Note } from '../../../database/notes';
import { useStore } from '../../../store/hooks';

export const NOTES_PAGE_SIZE = 30;

/** Returns the notes loaded so far, newest first. Each commit rereads them, so edits appear. */
export function usePagedNotes(): { notes: Note[]; loadNextPage(): void } {
  const { database, subscribe } = useStore();
  const [notes, setNotes] = useState(() => readNotes(database, NOTES_PAGE_SIZE));
  const loadedCount = Math.max(notes.length, NOTES_PAGE_SIZE);

  useEffect(
    () => subscribe(() => setNotes(readNotes(database, loadedCount))),
    [database, loadedCount, subscribe],
  );

  function loadNextPage(): void {
    const page = readNotes(database, NOTES_PAGE_SIZE, notes.at(-1)?.date);
    if (page.length > 0) setNotes([...notes, ...page]);
  }

  return { notes, loadNextPage };
}
