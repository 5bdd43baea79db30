import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { doc, updateDoc } from 'firebase/firestore';
import { beforeAll, test } from 'vitest';
import { contactFields } from '@/domain/tenants/contactFields';
import { useRules } from '../support/rules';

const rules = useRules();
const contact = { name: 'Ada Lindqvist', email: 'ada@example.test', phone: '' };
const tenant = { ...contactFields(contact), managerId: 'morgan', invitation: null };
const change = (uid, id, fields) => updateDoc(doc(rules.as(uid), 'tenants', id), fields);

beforeAll(() =>
  rules.seed({
    'tenants/waiting': { ...tenant, id: 'waiting', userId: null },
    'tenants/joined': { ...tenant, id: 'joined', userId: 'ada' },
  }),
);

test('only their manager corrects a tenant’s contact details', async () => {
  const corrected = contactFields({ name: 'Zoë Łęcka', email: 'zoe+flat@example.test', phone: '555 0100' });
  await assertFails(change('sam', 'waiting', corrected));
  await assertFails(change('ada', 'joined', { phone: '555 0100' }));
  await assertSucceeds(change('morgan', 'waiting', corrected));
});

test.each([
  ['waiting', { userId: 'morgan' }],
  ['waiting', { managerId: 'sam' }],
  ['waiting', { invitation: { state: 'delivered' } }],
  ['waiting', { name: ' ' }],
  ['waiting', { email: 'one@example.test, two@example.test' }],
  ['joined', { email: 'other@example.test' }],
])('a %s tenant cannot be given %j', (id, fields) => assertFails(change('morgan', id, fields)));
