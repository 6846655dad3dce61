import { getNextStatus } from './missionMachine';

test.each([
  ['pending', 'checkIn', 'done'],
  ['pending', 'skip', 'skipped'],
  ['pending', 'replacePrompt', 'pending'],
  ['done', 'checkIn', 'done'],
  ['skipped', 'undoSkip', 'pending'],
])('a %s mission becomes, after %s, %s', (status, eventType, expectedStatus) => {
  expect(getNextStatus(status, eventType)).toBe(expectedStatus);
});

test.each([
  ['done', 'skip'],
  ['done', 'replacePrompt'],
  ['skipped', 'checkIn'],
  ['pending', 'undoSkip'],
])('a %s mission refuses %s', (status, eventType) => {
  expect(getNextStatus(status, eventType)).toBeNull();
});
