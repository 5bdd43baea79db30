import { MAX_UPLOAD_BYTES, reviewableText } from '@/domain/copilot/input';
import { AppError } from '@/domain/errors/AppError';
import { unpack } from './unpack';

/** Scanners and signing services stamp a line of real text on each pictured page. */
const STAMP_CHARACTERS = 80;
const OFFICE_CONTAINER = Buffer.from('d0cf11e0', 'hex');

function formatOf(name: string, bytes: Buffer) {
  if (bytes.subarray(0, 1024).includes('%PDF-')) return 'pdf';
  if (bytes.subarray(0, 4).equals(OFFICE_CONTAINER)) {
    // Word uses this container both for its old format and for a DOCX with a password.
    throw new AppError(
      bytes.includes('EncryptedPackage', 0, 'utf16le') ? 'upload_locked' : 'upload_unsupported',
    );
  }
  const extension = name.split('.').at(-1)?.toLowerCase();
  if (extension === 'pdf' || extension === 'docx' || extension === 'txt') return extension;
  throw new AppError('upload_unsupported');
}

function decode(bytes: Buffer) {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new AppError('upload_not_utf8');
  }
}

/** A lease file's text, and the numbers of any pages that held none. */
export async function textOfFile(name: string, bytes: Buffer) {
  if (bytes.length > MAX_UPLOAD_BYTES) throw new AppError('upload_too_large');
  if (bytes.length === 0) throw new AppError('review_text_empty');

  const format = formatOf(name, bytes);
  const pages = format === 'txt' ? [decode(bytes)] : await unpack(format, bytes);
  const pagesWithoutText = pages.flatMap((page, index) =>
    format === 'pdf' && page.trim().length < STAMP_CHARACTERS ? [index + 1] : [],
  );
  if (pagesWithoutText.length === pages.length) throw new AppError('upload_scanned');
  return { text: reviewableText(pages.join('\n')), pagesWithoutText };
}
