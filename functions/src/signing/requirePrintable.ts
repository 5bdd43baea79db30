import { AppError } from '@/domain/errors/AppError';

export async function requirePrintable(place: string, text: string) {
  const { unprintableIn } = await import('../pdf/coverage');
  const characters = unprintableIn(text).slice(0, 8).join(' ');
  if (characters) throw new AppError('unprintable', { characters, place });
}
