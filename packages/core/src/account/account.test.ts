import { runInThisContext } from 'node:vm';
import { getLocalMonth, getNextMonthStart, getRemainingProMs, incrementUsage } from '.';

describe('the local month', () => {
  // Jest gives tests a copy of `process.env`, and only the real one changes the time zone.
  const environment = runInThisContext('process.env');
  const originalTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;
  afterAll(() => {
    environment.TZ = originalTimeZone;
  });

  it.each([
    ['Pacific/Auckland', '2026-12-31T11:30:00Z', '2027-01', '2027-01-31T11:00:00Z'],
    ['America/Los_Angeles', '2027-01-01T07:30:00Z', '2026-12', '2027-01-01T08:00:00Z'],
  ])('in %s at %s is %s and ends at %s', (timeZone, now, expectedMonth, expectedEnd) => {
    environment.TZ = timeZone;
    expect(getLocalMonth(new Date(now))).toBe(expectedMonth);
    expect(getNextMonthStart(new Date(now))).toEqual(new Date(expectedEnd));
  });
});

it("starts a new month's count at one", () => {
  expect(incrementUsage({ month: '2026-03', count: 3 }, new Date(2026, 3, 1))).toEqual({
    month: '2026-04',
    count: 1,
  });
});

it.each([
  ['has no expiry', { isPro: true, expiresAt: null }],
  ['was revoked before its expiry', { isPro: false, expiresAt: '2030-01-01T00:00:00.000Z' }],
])('grants no Pro for an entitlement that %s', (_, entitlement) => {
  expect(getRemainingProMs(entitlement, new Date(2026, 0, 1))).toBe(0);
});
