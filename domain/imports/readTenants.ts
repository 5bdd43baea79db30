import { emailSchema, nameSchema, phoneSchema } from '../values/text';
import { MAX_TENANTS, type RollLease } from './rollEntry';
import { checked, type RowCells } from './rowCells';

/** Matches text that may list two full names, such as "Ana Ruiz, Bo Chen". */
const TWO_FULL_NAMES = /\S \S+ ?(,|&| and) \S+ \S/i;

const splitList = (text: string, separator: RegExp) =>
  text
    .split(separator)
    .map((part) => part.trim())
    .filter(Boolean);

const splitEmails = (text: string) =>
  splitList(text.replace(/mailto:|[^;,<>]*<|>/gi, ' '), /[\s;,]+(?:[&/] |and )?/);

/** "Ruiz & Sons" and "Ruiz, Ana" are each one tenant, unless `emailCount` equals the number of parts. */
function splitNames(text: string, emailCount: number) {
  const candidates = [/;/, /[;&/]| and /i, /[;&/,]| and /i].map((separator) => splitList(text, separator));
  return candidates.find((names) => names.length === emailCount) ?? splitList(text, /;/);
}

/** Pairs the names in `namesText` with the addresses in `emailField`, by index. */
function readContacts(row: RowCells, namesText: string, emailField: 'email' | 'coTenantEmail') {
  const emails = splitEmails(row.text(emailField));
  const names = splitNames(namesText, emails.length);
  if (names.length === 0) return [];

  if (emails.filter((email) => email.includes('@')).length > names.length) {
    row.refuse(
      emailField,
      'There are more addresses than tenants. Separate the tenants’ names with semicolons.',
    );
  } else if (emails.length > names.length) row.accept(emailField, checked(emailSchema, row.text(emailField)));

  return names.map((name, index) => ({
    name: row.accept('tenant', checked(nameSchema, name)) ?? '',
    email: (emails[index] && row.accept(emailField, checked(emailSchema, emails[index]))) ?? '',
  }));
}

export function readTenants(row: RowCells): RollLease['tenants'] {
  const phones = splitList(row.text('phone'), /[;,]| \/ /);
  const contacts = [
    ...readContacts(row, `${row.text('tenant')} ${row.text('lastName')}`, 'email'),
    ...readContacts(row, row.text('coTenant'), 'coTenantEmail'),
  ];

  if (contacts.length === 0) row.refuse('tenant', 'Enter a name.');
  if (contacts.length > MAX_TENANTS) row.refuse('tenant', `A lease can have at most ${MAX_TENANTS} tenants.`);
  if (contacts.some(({ name }) => TWO_FULL_NAMES.test(name)))
    row.notes.push('Read as one tenant. For roommates, separate the names with semicolons.');

  return contacts.slice(0, MAX_TENANTS).map((contact, index) => ({
    ...contact,
    phone: row.accept('phone', checked(phoneSchema, phones[index] ?? '')) ?? '',
  }));
}
