import { parseEmailAddress } from './emailAddress';

test.each(['ann@example.com', "ann.o'neill+board@mail.example.org", 'Ann@Example.COM'])(
  'accepts %j',
  (address) => expect(parseEmailAddress(address)).toBe(address),
);

test.each([' ann@example.com\r\n', '\u202aann@example.com\u202c\u00a0', 'mailto:ann@example.com'])(
  'extracts the address from %j',
  (text) => expect(parseEmailAddress(text)).toBe('ann@example.com'),
);

test.each([
  '',
  'ann',
  'ann.lee@example',
  'ann@example.c',
  'a b@example.com',
  'a@example.com, b@example.com',
])('rejects %j', (text) => expect(parseEmailAddress(text)).toBeNull());
