import { fireEvent, screen } from '@testing-library/react-native';
import { createDoneRecord } from '../../../test/support/factories';
import { openProgress } from '../../../test/support/progressFlows';
import { listDates } from '../../domain/calendar';
import { PAGE_SIZE } from '../common/usePagedQuery';

const OLD_RECORD = createDoneRecord({ date: '2020-03-02', note: 'I waited.' });

async function openNotes(records) {
  const app = await openProgress(records);
  await app.pressButton('Your notes');
  return app;
}

async function editOldNote(text) {
  const { pressButton } = await openNotes([OLD_RECORD]);
  await pressButton(/I waited/);
  await pressButton('Edit check-in');
  await fireEvent.changeText(screen.getByLabelText('Note (optional)'), text);
  await pressButton('Save');
  await pressButton('Back');
}

function openThreePages() {
  const dates = listDates('2026-01-01', 3 * PAGE_SIZE);
  return openNotes(dates.map((date) => createDoneRecord({ date, note: `Note of ${date}` })));
}

test('opens the day of a note outside the free range for a free user', async () => {
  const { pressButton } = await openNotes([OLD_RECORD]);

  await pressButton(/I waited/);

  expect(screen.getByRole('heading', { name: 'March 2, 2020' })).toBeOnTheScreen();
});

test('has one heading for each month, newest first', async () => {
  const dates = ['2026-01-05', '2027-01-01', '2027-01-05'];
  await openNotes(dates.map((date) => createDoneRecord({ date, note: 'I waited.' })));

  const headings = screen.getAllByRole('heading', { name: /^January/ });
  expect(headings.map(({ props }) => props.children)).toEqual(['January 2027', 'January 2026']);
});

test('displays markup and placeholders as typed', async () => {
  const note = '{{count}} $t(x) <b> Чай ☕';
  await openNotes([createDoneRecord({ note })]);

  expect(screen.getByText(note)).toBeOnTheScreen();
});

test('shows an edit on return', async () => {
  await editOldNote('I listened.');

  expect(screen.getByRole('button', { name: /I listened/ })).toBeOnTheScreen();
});

test('shows the empty state after the only note is cleared', async () => {
  await editOldNote('');

  expect(screen.getByRole('heading', { name: 'No notes yet' })).toBeOnTheScreen();
});

test('leads from the empty state to Today', async () => {
  const { pressButton } = await openNotes([createDoneRecord()]);

  await pressButton('See today’s act');

  expect(screen.getByRole('heading', { name: 'Done for today' })).toBeOnTheScreen();
});

test('opens with one page', async () => {
  await openThreePages();

  expect(screen.getByTestId('notes').props.data).toHaveLength(PAGE_SIZE);
});

test('appends a page at the end of the list', async () => {
  await openThreePages();

  await fireEvent(screen.getByTestId('notes'), 'endReached');

  expect(screen.getByTestId('notes').props.data).toHaveLength(2 * PAGE_SIZE);
});
