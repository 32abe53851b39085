import { parseEmail, parseEmailLink } from './emailInput';

test.each([
  ' Sam@Example.com ',
  'Sam Lee <sam@example.com>',
  '\u202asam@example.com\u202c',
  '\u2066sam\u200b@example.com\u2069\u200e',
])('reads the address in %j', (text) => {
  expect(parseEmail(text)).toBe('sam@example.com');
});

test.each(['', 'sam', 'sam@example', 'sam@example..com', 'sam@example.com, kim@example.com'])(
  'refuses the address %j',
  (text) => {
    expect(parseEmail(text)).toBeNull();
  },
);

test.each([
  {},
  { account: 'c2FtQGV4YW1wbGUuY29t' },
  { account: '%', code: 'code' },
  { account: 'c2Ft', code: 'code' },
])('refuses the link parameters %j', (parameters) => {
  expect(parseEmailLink(parameters)).toBeNull();
});
