import { fireEvent, screen } from '@testing-library/react-native';
import { getBuiltinFormatFields } from '@/stores/memoFields';
import {
  advanceTime,
  chooseOption,
  goBack,
  launchApp,
  pressButton,
  relaunchApp,
  startDraft,
  typeText,
} from '../support/appDriver';
import { buildDraft, buildMemo, buildVersion, seedStorage } from '../support/recordBuilders';
import { createTestServices } from '../support/testServices';

const getCardTitles = () =>
  screen
    .queryAllByRole('button', { name: /, English, / })
    .map((card) => card.props.accessibilityLabel.split(',')[0]);

function getTimestamps(day) {
  const timestamp = new Date(2027, 2, day, 9).toISOString();
  return { createdAt: timestamp, updatedAt: timestamp };
}

let services;
beforeEach(async () => {
  jest.setSystemTime(new Date(2027, 2, 10, 23, 59));
  services = createTestServices();
  const version = buildVersion({
    title: 'Runway',
    sections: [{ heading: 'Summary', body: 'Liquidity is sound.' }],
  });
  await seedStorage(services.keyValueStore, {
    versions: [version],
    memos: [
      buildMemo(version, { ...getBuiltinFormatFields('investor-memo', 'en'), ...getTimestamps(9) }),
      buildDraft({ notes: 'Lease\nthe Malmö café reopens', ...getTimestamps(10) }),
    ],
  });
  await launchApp(services);
});

test('memos are listed newest first', () => {
  expect(getCardTitles()).toEqual(['Lease', 'Runway']);
});

test('Today becomes Yesterday at midnight', async () => {
  expect(screen.getByText('Today')).toBeVisible();
  await advanceTime(61_000);
  expect(screen.queryByText('Today')).toBeNull();
});

test.each([
  ['a title', 'RUNWAY', ['Runway']],
  ['notes, without accents', 'malmo cafe', ['Lease']],
  ['memo text', 'liquidity', ['Runway']],
])('search matches %s', async (_field, query, expectedTitles) => {
  await typeText('Search memos', query);
  expect(getCardTitles()).toEqual(expectedTitles);
});

test('a chip filters by format', async () => {
  await chooseOption('Investor memo');
  expect(getCardTitles()).toEqual(['Runway']);
});

test('a filter never hides a new memo', async () => {
  await chooseOption('Investor memo');
  await startDraft('Hiring');
  await goBack();
  expect(getCardTitles()).toEqual(['Hiring', 'Lease', 'Runway']);
});

describe("the screen reader's Delete action", () => {
  beforeEach(() =>
    fireEvent(screen.getByRole('button', { name: /^Lease,/ }), 'accessibilityAction'),
  );

  test('deletes the memo after confirmation', async () => {
    await pressButton('Delete memo');
    await relaunchApp(services);
    expect(getCardTitles()).toEqual(['Runway']);
  });

  test('keeps the memo on Cancel', async () => {
    await pressButton('Cancel');
    expect(getCardTitles()).toEqual(['Lease', 'Runway']);
  });
});

test('deleting from read-only storage is refused with the cause', async () => {
  services.keyValueStore.unreadableKeys.add('preread:templates');
  await relaunchApp(services);
  fireEvent(screen.getByRole('button', { name: /^Lease,/ }), 'longPress');
  expect(screen.getByText(/can't be deleted while/)).toBeOnTheScreen();
});

test('no quota is shown when the count cannot be read', async () => {
  services.keyValueStore.unreadableKeys.add('preread:usage');
  await relaunchApp(services);
  expect(screen.getByText(/couldn't be read/)).toBeVisible();
  expect(screen.queryByText(/free memos left/)).toBeNull();
});
