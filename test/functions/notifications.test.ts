import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { newManager } from '@/dev/scenarios/account';
import { users } from '@/domain/account/records';
import { forgetDevice, registerDevice } from '@/domain/notifications/operations';
import { devicesOf, notificationsOf } from '@/domain/notifications/queries';
import { notify } from '@/functions/src/notifications/notify';
import { useWorld } from '../support/world';

const world = useWorld();
const NOTICE = { topic: 'payments', title: 'Rent received', body: '$1,200.00', path: '/payments' } as const;

async function personWithPhone() {
  const person = { ...(await newManager(world)), token: `ExponentPushToken[${randomUUID()}]` };
  await person.call(registerDevice, { token: person.token });
  return person;
}

const tell = ({ uid }, notice = {}) =>
  world.backend.delivering(({ store }) =>
    store.transact((tx) => notify(tx, { ...NOTICE, to: { userId: uid }, ...notice })),
  );
const pushesTo = async ({ token }) =>
  (await world.desk<{ token: string }[]>('/push')).filter((push) => push.token === token);
const phonesOf = ({ uid }) => world.store.list(devicesOf({ userId: uid }));

const received = async (person) => ({
  mail: (await world.mailbox.all(person.email, /^Rent/)).length,
  push: (await pushesTo(person)).length,
  inApp: (await world.store.totals(notificationsOf({ userId: person.uid }))).count,
});

test('a notice goes by mail, by push and into the app, as far as its topic is wanted', async () => {
  const person = await personWithPhone();
  await tell(person);
  expect(await received(person)).toEqual({ mail: 1, push: 1, inApp: 1 });
  expect(await pushesTo(person)).toMatchObject([{ title: 'Rent received', path: '/payments' }]);

  await world.store.transact((tx) =>
    tx.update(users, person.uid, { mutedEmail: ['payments'], mutedPush: ['reminders'] }),
  );
  await tell(person);
  expect(await received(person)).toEqual({ mail: 1, push: 2, inApp: 2 });
  await tell(person, { topic: 'reminders' });
  expect(await received(person)).toEqual({ mail: 2, push: 2, inApp: 3 });
  await tell(person, { essential: true });
  expect(await received(person)).toMatchObject({ mail: 3 });
});

test('a mail outage neither holds up nor repeats the push', async () => {
  const person = await personWithPhone();
  await world.mailbox.setServer('down');
  await tell(person);
  expect(await received(person)).toEqual({ mail: 0, push: 1, inApp: 1 });
  await world.mailbox.setServer('up');
  await world.runJob();
  expect(await received(person)).toEqual({ mail: 1, push: 1, inApp: 1 });
});

test('a dead token is dropped, whether the ticket or the later receipt says so', async () => {
  const [early, late] = [await personWithPhone(), await personWithPhone()];
  await tell(late);
  for (const { token } of [early, late]) await world.desk('/push/uninstall', { token });
  await tell(early);
  expect([(await phonesOf(early)).length, (await phonesOf(late)).length]).toEqual([0, 1]);
  world.clock.advanceDays(1);
  await world.runJob();
  expect(await phonesOf(late)).toEqual([]);
});

test('a phone gets only the pushes of whoever is signed in on it', async () => {
  const first = await personWithPhone();
  const second = await newManager(world);
  const { token } = first;
  await second.call(registerDevice, { token });
  await tell(first);
  expect(await pushesTo(first)).toEqual([]);

  await first.call(forgetDevice, { token });
  expect(await phonesOf(second)).toHaveLength(1);
  await second.call(forgetDevice, { token });
  expect(await phonesOf(second)).toEqual([]);
});
