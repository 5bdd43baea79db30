import { expect, test } from 'vitest';
import { uniqueEmail } from '@/dev/scenarios/account';
import { outgoingByNextAttempt } from '@/domain/data/queries';
import { HOUR_MS } from '@/domain/values/dates';
import { defineMail } from '@/functions/src/outgoing/defineMail';
import { deliverDue } from '@/functions/src/outgoing/deliver';
import { useWorld } from '../support/world';

const world = useWorld();
const outcomes = new Map();

const greeting = defineMail({
  kind: 'greeting',
  write: ({ email, name }) => ({ to: { name, email }, subject: name, heading: name, paragraphs: [name] }),
  report: async ({ email }, outcome) => void outcomes.set(email, [...(outcomes.get(email) ?? []), outcome]),
});

async function queue(email, name = 'Ada') {
  await world.store.transact((tx) => tx.send(greeting, { email, name }));
  return email;
}
const sweep = () => deliverDue([greeting], world.backend.newContext());
const waiting = () => world.store.list(outgoingByNextAttempt({}));

test('mail waits out an outage, then two sweeps at once send it once', async () => {
  const email = await queue(uniqueEmail('ada'));
  await world.mailbox.setServer('down');
  await sweep();
  await sweep();
  await sweep();
  expect(await waiting()).toMatchObject([{ attempts: 2 }]);

  await world.mailbox.setServer('up');
  world.clock.advance(HOUR_MS);
  await Promise.all([sweep(), sweep()]);
  expect(await world.mailbox.all(email)).toHaveLength(1);
  expect(outcomes.get(email)).toEqual(['delayed', 'delayed', 'delivered']);
  expect(await waiting()).toEqual([]);
});

test('a refused address is reported, is not tried again, and holds up no other mail', async () => {
  const [refused, accepted] = [await queue(uniqueEmail('refused')), await queue(uniqueEmail('ada'))];
  await sweep();
  expect([outcomes.get(refused), outcomes.get(accepted)]).toEqual([['undeliverable'], ['delivered']]);
  expect(await waiting()).toEqual([]);
});

test('a change that fails queues nothing', async () => {
  const failing = world.store.transact((tx) => {
    tx.send(greeting, { email: uniqueEmail('ada'), name: 'Ada' });
    throw new Error('No.');
  });
  await expect(failing).rejects.toThrow('No.');
  expect(await waiting()).toEqual([]);
});

test('a name stays text, and adds no recipient', async () => {
  const email = await queue(uniqueEmail('ada'), '<b>Ada</b>, eve@example.test\r\nBcc: eve@example.test');
  await sweep();
  const { html } = await world.mailbox.latest(email);
  expect(html).toContain('&lt;b&gt;Ada&lt;/b&gt;');
  expect(html).not.toContain('<b>');
  expect(await world.mailbox.all('eve@example.test')).toEqual([]);
});
