import { useEffect, useState } from 'react';
import type { Database } from '../../services/Database';
import { useStore } from '../../store/hooks';

export const PAGE_SIZE = 30;

/** Returns at most `maxCount` rows after `lastRow`, or from the start without it. */
type ReadPage<Row> = (database: Database, maxCount: number, lastRow?: Row) => Row[];

export interface PagedQuery<Row> {
  rows: Row[];
  loadNextPage(): void;
}

/** Returns the rows loaded so far and rereads them after each commit. `readPage` must be stable. */
export function usePagedQuery<Row>(readPage: ReadPage<Row>): PagedQuery<Row> {
  const { database, subscribe } = useStore();
  const [rows, setRows] = useState(() => readPage(database, PAGE_SIZE));
  const [maxCount, setMaxCount] = useState(PAGE_SIZE);

  useEffect(
    () =>
      subscribe((state, previousState) => {
        if (state.revision !== previousState.revision) setRows(readPage(database, maxCount));
      }),
    [database, maxCount, readPage, subscribe],
  );

  function loadNextPage(): void {
    const page = readPage(database, PAGE_SIZE, rows.at(-1));
    if (page.length > 0) setRows([...rows, ...page]);
    setMaxCount(rows.length + PAGE_SIZE);
  }

  return { rows, loadNextPage };
}
