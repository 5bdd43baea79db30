import { describe, expect, it } from 'vitest';
import { checkIdentifier } from './identifiers';

describe.each([
  [
    'vehicle',
    '1HGCM82633A004352 1M8GDM9AXKP042788',
    '1HGCM82633A004353 1HGCM82633AO04352 11111111111111111 5F08C123456 WVWZZZ1JZXW000001',
  ],
  [
    'boat',
    'ABC12345L627 ABC12345I526 ABC123451278 ABC12345M78D US-ABC12345L627',
    'ABC12O45L627 ABC12345N627 ABC12345L62 ABC123451378',
  ],
  ['aircraft', 'N1 N12345 N1234Z N123AZ G-ABCD C-FABC VH-8AB', 'N01Z N123IO N1234AB N1A2 G-ABC C-AABC'],
] as const)('the identifier of a %s', (assetType, sound, doubtful) => {
  it.each(sound.split(' '))('passes as %s', (typed) =>
    expect(checkIdentifier(assetType, typed).doubt).toBeNull(),
  );
  it.each(doubtful.split(' '))('is doubted as %s', (typed) =>
    expect(checkIdentifier(assetType, typed).doubt).toBeTruthy(),
  );
});

it.each([
  ['vehicle', ' 1hg-cm826 33a004352 ', '1HGCM82633A004352'],
  ['aircraft', 'n-123az', 'N123AZ'],
  ['aircraft', 'g – abcd', 'G-ABCD'],
  ['equipment', ' 00123-a/7 ', '00123-a/7'],
  ['vehicle', '', ''],
] as const)('tidies a %s’s “%s”', (assetType, typed, value) => {
  expect(checkIdentifier(assetType, typed)).toEqual({ value, doubt: null });
});
