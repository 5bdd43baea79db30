import type { ErrorWords } from '../errors/words';

export const copilotErrors = {
  upload_too_large: 'That file is over 10 MB. Save a smaller copy, or paste its text.',
  upload_unsupported:
    'Copilot reads PDF, DOCX and TXT files. Save the lease as one of those, or paste its text.',
  upload_scanned:
    'That PDF is a scan with no text in it. Run it through text recognition (OCR) first, or paste its text.',
  upload_locked: 'That file is password-protected. Save a copy without the password and try again.',
  upload_damaged: 'That file is damaged and cannot be opened. Save it again, or paste its text.',
  upload_too_complex:
    'That file unpacks to far more than a lease should. Save a simpler copy, or paste its text.',
  upload_not_utf8:
    'That text file is not saved as UTF-8. Save it again with UTF-8 encoding, or paste its text.',
  review_text_empty: 'There is no text to review.',
  review_text_too_long:
    'That lease is over 60,000 characters. Review it in parts, such as without its exhibits.',
  review_not_a_lease: 'This does not read like a lease in English, so the findings may mean little.',
} satisfies ErrorWords;
