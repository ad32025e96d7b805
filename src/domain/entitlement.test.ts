import { isEntitlementActive } from './entitlement';

const entitlement = {
  isPremium: true,
  plan: 'monthly',
  expiresAt: null,
  lastCheckedAt: '2027-01-10T10:00:00.000Z',
};

test.each([
  ['exactly 7 days after the last check', '2027-01-17T10:00:00.000Z', true],
  ['one minute past 7 days', '2027-01-17T10:01:00.000Z', false],
  ['with the clock set back by hours', '2027-01-09T20:00:00.000Z', true],
  ['with the clock set back by over a day', '2027-01-09T09:00:00.000Z', false],
])('cached premium %s (%s) is active: %s', (_, now, expected) => {
  expect(isEntitlementActive(entitlement, new Date(now))).toBe(expected);
});

test('a past expiresAt stays active while the store reports premium', () => {
  const inGracePeriod = { ...entitlement, expiresAt: '2027-01-05T00:00:00.000Z' };
  expect(isEntitlementActive(inGracePeriod, new Date('2027-01-10T10:00:00.000Z'))).toBe(true);
});
