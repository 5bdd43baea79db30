import { emailSchema, nameSchema, phoneSchema } from '../values/text';
import { MOST_TENANTS, type RollLease } from './rollEntry';
import { checked, type RowCells } from './rowCells';

const partsOf = (text: string, separator: RegExp) =>
  text
    .split(separator)
    .map((part) => part.trim())
    .filter(Boolean);

/** "Ruiz & Sons" and "Ruiz, Ana" are each one tenant, unless there is an e-mail address for every part. */
function namesIn(text: string, addresses: number) {
  const ways = [/;/, /[;&/]| and /i, /[;&/,]| and /i].map((separator) => partsOf(text, separator));
  return ways.find((names) => names.length === addresses) ?? partsOf(text, /;/);
}

export function readTenants(row: RowCells): RollLease['tenants'] {
  const emails = partsOf(row.text('email').replace(/mailto:|[^;,<>]*<|>/gi, ' '), /[\s;,]+(?:[&/] |and )?/);
  const phones = partsOf(row.text('phone'), /[;,]| \/ /);
  const names = namesIn(`${row.text('tenant')} ${row.text('lastName')}`, emails.length);

  if (names.length === 0) row.refuse('tenant', 'Enter a name.');
  else if (names.length > MOST_TENANTS)
    row.refuse('tenant', `A lease can have at most ${MOST_TENANTS} tenants.`);
  else if (emails.filter((email) => email.includes('@')).length > names.length) {
    row.refuse(
      'email',
      'There are more addresses than tenants. Separate the tenants’ names with semicolons.',
    );
  } else if (emails.length > names.length) row.accept('email', checked(emailSchema, row.text('email')));

  return names.slice(0, MOST_TENANTS).map((name, place) => ({
    name: row.accept('tenant', checked(nameSchema, name)) ?? '',
    email: (emails[place] && row.accept('email', checked(emailSchema, emails[place]))) ?? '',
    phone: row.accept('phone', checked(phoneSchema, phones[place] ?? '')) ?? '',
  }));
}
