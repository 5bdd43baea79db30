import { describe, expect, it } from 'vitest';
import { fallbacksFor, printable, unprintableIn } from './coverage';

const familiesFor = (text: string) => fallbacksFor(text).map(({ family }) => family);

describe('font coverage', () => {
  it('opens a large font only for text that needs it', () => {
    expect(familiesFor('Zoë’s “lease” — €1,200 § 4')).toEqual([]);
    expect(familiesFor('李明')).toEqual(['Noto Sans SC']);
  });

  it('covers names in widely used scripts', () => {
    expect(unprintableIn('李明 さくら 김민수 سارة שרה Иван Νίκος Nguyễn Łęcka प्रिया สมชาย')).toEqual([]);
  });

  it('names what no font has, and never prints it as garbage', () => {
    expect(unprintableIn('Abebe አበበ')).toEqual(['አ', 'በ']);
    expect(printable('Abebe አበበ')).toBe('Abebe \uFFFD\uFFFD\uFFFD');
  });

  it('does not hold tabs, invisible marks or decomposed accents against a text', () => {
    expect(printable('Zoe\u0308\tRe\u200Bnt')).toBe('Zoë Rent');
  });
});
