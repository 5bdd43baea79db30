import { expect, test } from 'vitest';
import { buildSignInHref, parseReturnHref } from './returnHref';

test('an invite code stays out of the query string', () => {
  expect(buildSignInHref('/welcome#ABCD-EFGH')).toBe('/sign-in?next=%2Fwelcome#ABCD-EFGH');
});

test('the return href keeps its query and fragment', () => {
  expect(parseReturnHref({ next: '/leases?status=draft', '#': 'top' })).toBe('/leases?status=draft#top');
});

test.each(['https://example.test', '//example.test', '/\\example.test', ''])(
  'next=%j returns to Home',
  (next) => {
    expect(parseReturnHref({ next })).toBe('/');
  },
);
