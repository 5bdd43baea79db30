import type { Answers } from '@/domain/drafting/answers';
import { checklistOf } from '@/domain/drafting/checklist';
import { officialTexts } from '@/domain/leases/records';
import { derivedId } from '../core/hashes';
import type { Reader } from '../core/reader';
import type { Transaction } from '../core/transaction';

/** By checklist item: the official wording that this manager has pasted before and this lease needs. */
export async function keptTextsFor(reader: Reader, managerId: string, answers: Answers) {
  const reusable = checklistOf(answers).filter((item) => item.reusable);
  const kept = await reader.getMany(
    officialTexts,
    reusable.map(({ id }) => derivedId(managerId, id)),
  );
  return Object.fromEntries(kept.flatMap((row) => (row ? [[row.itemId, row.text] as const] : [])));
}

export function keepText(tx: Transaction, managerId: string, itemId: string, text: string) {
  const id = derivedId(managerId, itemId);
  if (text) tx.set(officialTexts, { id, managerId, itemId, text });
  else tx.delete(officialTexts, id);
}
