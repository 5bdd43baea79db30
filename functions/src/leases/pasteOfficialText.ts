import { parseDocument } from '@/domain/document/parseDocument';
import { checklistOf, withOfficialText } from '@/domain/drafting/checklist';
import { AppError } from '@/domain/errors/AppError';
import { pasteOfficialText } from '@/domain/leases/operations';
import { unwrapped } from '@/domain/leases/unwrapped';
import { handle } from '../core/job';
import { keepText } from './keptTexts';
import { revise } from './versions';

export const pasteOfficialTextHandler = handle(
  pasteOfficialText,
  ({ versionId, itemId, text: pasted }, context) =>
    revise(context, versionId, ({ body, drafting }, tx) => {
      const item = checklistOf(drafting.answers).find(({ id, kind }) => id === itemId && kind === 'wording');
      if (!item) throw new AppError('not_found');
      const text = unwrapped(pasted);
      if (item.reusable) keepText(tx, context.uid, itemId, text);
      return {
        summary: `${text ? 'Pasted' : 'Removed'} “${item.title}”`,
        document: withOfficialText(parseDocument(body), item, text),
        drafting,
      };
    }),
);
