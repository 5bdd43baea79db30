import { searchTermsFor } from '../values/search';
import { folded } from '../values/sortKey';
import type { Contact } from './records';

/** A tenant's contact details, with the keys to sort and find them by. */
export const contactFields = (contact: Contact) => ({
  ...contact,
  sortName: folded(contact.name),
  searchTerms: searchTermsFor(contact.name, contact.email),
});
