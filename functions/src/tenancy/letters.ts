import type { Book } from '@/domain/rent/book';
import type { BilledLease } from '@/domain/rent/closing';
import { formatPartyNames } from '@/domain/leases/partyNames';
import { rentWords } from '@/domain/rent/entryWords';
import { formatsOf } from '@/domain/rent/leaseFormats';
import { rentBefore, type RentChange } from '@/domain/tenancy/rentChange';
import type { CalendarDate } from '@/domain/values/dates';
import type { TenantLetter } from '../rent/tellTenants';

const REPLY = 'If anything here looks wrong, reply to this e-mail.';

export function rentChangeLetter(book: Book, { from, amount }: RentChange): TenantLetter {
  const { lease, today } = book;
  const { money, date } = formatsOf(lease);
  const rent = (figure: number) => rentWords(money(figure), lease);
  return {
    subject: `Notice of a rent change for ${lease.title}`,
    heading: `Your rent changes on ${date(from, 'long')}`,
    paragraphs: [
      `${formatPartyNames(lease, 'lessor')} gives notice of a change to the rent for ${lease.title}. Your other terms stay as they are.`,
    ],
    facts: [
      { label: 'Rent until then', value: rent(rentBefore(book, from)) },
      { label: 'New rent', value: rent(amount) },
      { label: 'Takes effect', value: date(from, 'long') },
      { label: 'Notice given', value: date(today, 'long') },
    ],
    footnote: REPLY,
  };
}

export const changeWithdrawnLetter = ({ lease }: Book, from: CalendarDate): TenantLetter => ({
  subject: `Rent change withdrawn for ${lease.title}`,
  heading: 'The rent change is withdrawn',
  paragraphs: [
    `The change that was to take effect on ${formatsOf(lease).date(from, 'long')} will not go ahead.`,
  ],
});

export function moveOutLetter(lease: BilledLease): TenantLetter {
  const { movingOut, lastDay, balance, depositHeld } = lease.billing;
  const { money, date } = formatsOf(lease);
  if (!movingOut || !lastDay) {
    const paragraphs = ['Your lease carries on as agreed, and so does the rent.'];
    return {
      subject: `Move-out canceled for ${lease.title}`,
      heading: 'Your move-out is canceled',
      paragraphs,
      footnote: REPLY,
    };
  }
  return {
    subject: `Move-out recorded for ${lease.title}`,
    heading: `Your last day is ${date(lastDay, 'long')}`,
    paragraphs: ['Rent stops after that day, and any days already billed beyond it have been credited.'],
    facts: [
      { label: balance < 0 ? 'In credit' : 'Balance', value: money(Math.abs(balance)) },
      { label: 'Deposit held', value: money(depositHeld) },
    ],
    footnote: REPLY,
  };
}

export const calledOffLetter = ({ lease }: Book): TenantLetter => ({
  subject: `The lease for ${lease.title} is called off`,
  heading: 'This lease will not begin',
  paragraphs: [
    `The lease that was to start on ${formatsOf(lease).date(lease.startDate, 'long')} has been called off, and nothing more is billed under it.`,
  ],
  footnote: REPLY,
});
