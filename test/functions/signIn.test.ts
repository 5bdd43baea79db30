import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { newManager, uniqueEmail } from '@/dev/scenarios/account';
import { redeemSignInLink, requestSignInLink } from '@/domain/account/operations';
import { expectRefusal, useWorld } from '../support/world';

const world = useWorld();
const ask = (email, requestId = randomUUID()) => world.visitor.call(requestSignInLink, { email, requestId });
const open = (token, requestId = null) =>
  world.visitor.call(redeemSignInLink, { token, tapped: false, requestId });
const tap = (token) => world.visitor.call(redeemSignInLink, { token, tapped: true, requestId: null });

test('opening a link spends it only on the device that asked for it', async () => {
  const [email, requestId] = [uniqueEmail('dana'), randomUUID()];
  await ask(email, requestId);
  const { token } = await world.mailbox.latest(email, /^Sign in/);
  expect(await open(token)).toEqual({ email, customToken: null });
  expect(await open(token, randomUUID())).toEqual({ email, customToken: null });
  expect(await open(token, requestId)).toEqual({ email, customToken: expect.any(String) });
  await expectRefusal(tap(token), 'link_expired');
});

test('of two taps at once, one signs in', async () => {
  const { token } = await world.signInMail(uniqueEmail('dana'));
  const taps = await Promise.allSettled([tap(token), tap(token)]);
  expect(taps.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
});

test('a link lasts 15 minutes', async () => {
  world.clock.set('2027-03-01T10:00:00.000Z');
  const { token } = await world.signInMail(uniqueEmail('dana'));
  world.clock.set('2027-03-01T10:14:30.000Z');
  await expect(open(token)).resolves.toMatchObject({ customToken: null });
  world.clock.set('2027-03-01T10:15:30.000Z');
  await expect(tap(token)).rejects.toThrow('Link expired, send a new one');
});

test('case and spaces make no second account, and the reply does not tell whether one exists', async () => {
  const { email, uid } = await newManager(world);
  expect(await ask(` ${email.toUpperCase()} `)).toEqual(await ask(uniqueEmail('nobody')));
  const { customToken } = await tap((await world.mailbox.latest(email, /^Sign in/)).token);
  expect(JSON.parse(Buffer.from(customToken.split('.')[1], 'base64url').toString())).toMatchObject({ uid });
});

test('mail that cannot be sent is reported at once, and one address gets ten links an hour', async () => {
  world.clock.set('2027-03-01T10:00:00.000Z');
  await expectRefusal(ask(uniqueEmail('refused')), 'address_refused');
  const email = uniqueEmail('dana');
  for (let link = 0; link < 10; link++) await ask(email);
  await expectRefusal(ask(email), 'rate_limited');
  await world.mailbox.setServer('down');
  await expectRefusal(ask(uniqueEmail('dana')), 'mail_unavailable');
});
