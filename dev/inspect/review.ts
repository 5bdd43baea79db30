import { readFile } from 'node:fs/promises';
import { builtInReview, looksLikeLease } from '@/domain/copilot/builtInReview';
import { AppError } from '@/domain/errors/AppError';
import { textOfFile } from '@/functions/src/copilot/textOfFile';

export async function reviewFile(path: string) {
  const { text, pagesWithoutText } = await textOfFile(path, await readFile(path));
  const findings = builtInReview(text);
  return { looksLikeLease: looksLikeLease(text, findings), pagesWithoutText, ...findings };
}

export default async function review([path]: string[]) {
  if (!path) throw new AppError('invalid', { problem: 'Usage: inspect review FILE' });
  // Offsets into the text mean nothing without it, and differ between formats of one lease.
  return JSON.stringify(
    await reviewFile(path),
    (key, value: unknown) => (key === 'span' ? undefined : value),
    2,
  );
}
