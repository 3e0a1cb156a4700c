import { formatDay } from './dateLabels';

const NOW = new Date(2027, 0, 1, 0, 5);

test.each([
  [new Date(2027, 0, 1, 0, 1), /^Today$/],
  [new Date(2026, 11, 31, 23, 59), /^Yesterday$/],
  [new Date(2026, 11, 30, 23, 59), /30.*2026/],
])('formatDay names the local day of %s', (date, expectedLabel) => {
  expect(formatDay(date.toISOString(), NOW)).toMatch(expectedLabel);
});
