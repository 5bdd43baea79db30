import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { deleteDoc, doc, getDoc, setDoc, updateDoc } from 'firebase/firestore';
import { beforeAll, test } from 'vitest';
import { planAt } from '@/domain/plan/entitlement';
import { useRules } from '../support/rules';

const rules = useRules();
const profile = { name: 'Ada', phone: '', country: 'US', aiConsent: false, mutedEmail: [], mutedPush: [] };
const own = (path) => doc(rules.as('ada'), path);

beforeAll(() =>
  rules.seed({
    'users/ada': { ...profile, id: 'ada', role: 'tenant', plan: 'free' },
    'plans/ada': planAt(null, 'ada', '2027-03-01T00:00:00.000Z'),
  }),
);

test('an account reads its own plan, and nobody else does', async () => {
  await assertSucceeds(getDoc(own('plans/ada')));
  await assertFails(getDoc(doc(rules.as('bo'), 'plans/ada')));
});

test('an account changes its name, but not its plan or role', async () => {
  await assertSucceeds(updateDoc(own('users/ada'), { name: 'Ada L' }));
  await assertFails(updateDoc(own('users/ada'), { plan: 'pro' }));
  await assertFails(updateDoc(own('users/ada'), { role: 'manager' }));
});

test('no client writes usage, credits or purchases, or creates a property', async () => {
  await assertFails(updateDoc(own('plans/ada'), { 'used.generations': -5 }));
  await assertFails(updateDoc(own('plans/ada'), { 'credits.reviews': 99 }));
  await assertFails(deleteDoc(own('plans/ada')));
  await assertFails(setDoc(doc(rules.as('bo'), 'plans/bo'), planAt(null, 'bo', '2027-03-01T00:00:00.000Z')));
  await assertFails(
    setDoc(own('purchases/p'), { id: 'p', ownerId: 'ada', productId: 'pro_yearly', state: 'paid' }),
  );
  await assertFails(setDoc(own('properties/third'), { id: 'third', ownerId: 'ada', name: 'Third' }));
});
