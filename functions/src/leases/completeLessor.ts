import type { Answers } from '@/domain/drafting/answers';
import { lessorAddress, lessorName, lessorPhone } from '@/domain/drafting/questions/parties';
import { lessors } from '@/domain/properties/records';
import type { Transaction } from '../core/transaction';

/** An owner's address and phone are first typed in the wizard. Keeping them fills in every later lease. */
export async function completeLessor(tx: Transaction, lessorId: string, answers: Answers) {
  const { name, noticeAddress, phone } = await tx.require(lessors, lessorId);
  if (name !== lessorName(answers) || (noticeAddress && phone)) return;
  tx.update(lessors, lessorId, {
    noticeAddress: noticeAddress || lessorAddress(answers),
    phone: phone || lessorPhone(answers),
  });
}
