import { readFileSync } from 'node:fs';
import { newManager, uniqueEmail } from '@/dev/scenarios/account';
import { draftLease } from '@/dev/scenarios/leases';
import { invitationTo, longestLease, sendLease } from '@/dev/scenarios/signing';
import { leaseVersions } from '@/domain/leases/records';
import { expect, test } from '../support/browser';
import { fillField, getButton } from '../support/controls';
import { chooseFromMenu, confirmSheet, shown } from '../support/fields';
import { readPdf } from '../support/pdf';
import { outForSignature } from '../support/signing';
import { drawSignature, reachSignature, signTyped } from '../support/signingPage';

const rowOf = (page, name) => page.getByRole('group', { name, exact: true });
const person = (name) => ({ name, email: uniqueEmail('signer') });
const terms = { startDate: '2027-05-01', endDate: '2028-04-30' };

async function review(page, { link }) {
  await page.goto(link);
  await getButton(page, 'Review and sign').click();
}

test.beforeEach(({ world }) => world.clock.set('2027-04-10T18:00:00.000Z'));

test('sending to two signers freezes v1, which stays the one being signed after an edit @check-05', async ({
  page,
  world,
  signIn,
  newDevice,
}) => {
  const manager = await newManager(world);
  const ana = person('Ana Ruiz');
  const { lease, version } = await draftLease(world, manager, { tenants: [ana], terms });
  await signIn(page, manager.email, `/leases/${lease.id}`);
  await getButton(page, 'Send for signature').click();
  await expect(shown(page, /^\d\. /)).toHaveText(['1. Ana Ruiz', '2. Morgan Hale']);
  await getButton(page, 'Send version 1').click();
  await expect(page.getByRole('link', { name: /^v1/ })).toContainText('Frozen');

  await page.goto(`/leases/${lease.id}/edit`);
  await getButton(page, 'Add section').click();
  await fillField(page, 'Title', 'Bicycles');
  await fillField(page, 'Wording', 'Bicycles go in the shed.');
  await confirmSheet(page, 'Save');
  await getButton(page, 'Done').click();
  await expect(page.getByRole('link', { name: /^v2/ })).not.toContainText('Frozen');

  const phone = await newDevice();
  await review(phone, await invitationTo(world, ana));
  await expect(shown(phone, version.sha256)).toBeVisible();
  await expect(phone.getByRole('article')).not.toContainText('in the shed');

  await getButton(page, 'Send v2 instead').click();
  await getButton(page, 'Send version 2').click();
  await confirmSheet(page, 'Void and send');
  await expect(shown(page, /^Version 2, expires/)).toBeVisible();
  await phone.reload();
  await expect(shown(phone, 'This request was canceled')).toBeVisible();
});

test('the second signature makes the lease signed, under one hash, with a PDF that verifies @check-06', async ({
  page,
  world,
  signIn,
  newDevice,
}) => {
  const { manager, lease, version, link, current } = await outForSignature(world, {
    tenants: [person('Zoë Łęcka')],
    terms,
  });
  await signIn(page, manager.email, `/leases/${lease.id}`);

  const phone = await newDevice();
  await phone.goto(link);
  await expect(getButton(phone, 'Review and sign')).toBeVisible();
  expect((await current()).signers[0].status).toBe('sent');
  await getButton(phone, 'Review and sign').click();
  await expect(rowOf(page, 'Zoë Łęcka')).toContainText('Viewed');

  await reachSignature(phone);
  await fillField(phone, 'Full name', '   ');
  await getButton(phone, 'Sign lease').click();
  await expect(shown(phone, 'Type your name to sign.')).toBeVisible();
  await phone.getByRole('radio', { name: 'Draw' }).click();
  await getButton(phone, 'Sign lease').click();
  await expect(shown(phone, 'Draw your signature in the box.')).toBeVisible();
  await drawSignature(phone);
  await getButton(phone, 'Sign lease').dblclick();
  await expect(phone.getByRole('heading', { name: 'You have signed' })).toBeVisible();

  await getButton(page, 'Sign now').click();
  await signTyped(page);
  await expect(shown(page, 'Starts on May 1, 2027.')).toBeVisible({ timeout: 30_000 });
  for (const name of ['Zoë Łęcka', 'Morgan Hale'])
    await expect(rowOf(page, name)).toContainText(version.sha256);
  expect((await current()).lease.status).toBe('signed');

  await phone.reload();
  const [download] = await Promise.all([
    phone.waitForEvent('download'),
    getButton(phone, 'Download signed PDF').click(),
  ]);
  const buffer = readFileSync(await download.path());
  const { text } = await readPdf({ base64: buffer.toString('base64') });
  await phone.goto('/verify');
  await fillField(phone, 'Verification code', /Verification code (\S+)/.exec(text)[1].toLowerCase());
  await getButton(phone, 'Verify').click();
  await expect(shown(phone, 'Signed and unchanged')).toBeVisible();
  await expect(shown(phone, version.sha256)).toBeVisible();
  for (const [bytes, verdict] of [
    [buffer, 'This is the original PDF'],
    [buffer.subarray(1), 'This is not the original PDF'],
  ]) {
    const [chooser] = await Promise.all([
      phone.waitForEvent('filechooser'),
      getButton(phone, 'Choose a PDF').click(),
    ]);
    await chooser.setFiles({ name: 'lease.pdf', mimeType: 'application/pdf', buffer: bytes });
    await expect(shown(phone, verdict)).toBeVisible();
  }
});

test('the longest lease keeps its signature in reach at 320 px, and its dates in any time zone @faults', async ({
  world,
  newDevice,
}) => {
  const manager = await newManager(world);
  const { lease, version } = await longestLease(world, manager, { terms });
  expect(version.body.length).toBeGreaterThan(59_500);
  const invitation = await invitationTo(world, (await sendLease(world, manager, lease)).signers[0]);

  for (const timezoneId of ['Pacific/Honolulu', 'Pacific/Auckland']) {
    const phone = await newDevice({ timezoneId, viewport: { width: 320, height: 568 } });
    await phone.goto(invitation.link);
    for (const name of ['Review and sign', 'Go to signature']) {
      await expect(getButton(phone, name)).toBeInViewport({ ratio: 1 });
      await getButton(phone, name).click();
    }
    await expect(getButton(phone, 'Sign here')).toBeInViewport({ ratio: 1 });
    await expect(phone.getByRole('article')).toContainText('May 1, 2027 through');
  }
});

test('a changed text blocks signing on the signer’s device, and they can decline', async ({
  page,
  world,
}) => {
  const sent = await outForSignature(world, { terms });
  const body = sent.version.body.replace('$1,200.00', '$2,200.00');
  await world.store.transact((tx) => tx.update(leaseVersions, sent.version.id, { body }));
  await review(page, sent);
  await expect(page.getByRole('alert')).toContainText('Signing is blocked');
  await expect(getButton(page, 'Sign here')).toHaveCount(0);

  await chooseFromMenu(page, 'Decline to sign');
  await fillField(page, 'Reason', 'This is not what we agreed.');
  await confirmSheet(page, 'Decline');
  await expect(shown(page, 'You declined to sign')).toBeVisible();
});

test('a refused address shows as not delivered until it is corrected, and the request can be voided @faults', async ({
  page,
  world,
  signIn,
}) => {
  const manager = await newManager(world);
  const tenants = [{ name: 'Ana Ruiz', email: uniqueEmail('refused') }];
  const { lease } = await draftLease(world, manager, { tenants, terms });
  await sendLease(world, manager, lease);
  await signIn(page, manager.email, `/leases/${lease.id}`);
  await expect(rowOf(page, 'Ana Ruiz')).toContainText('Not delivered');

  const email = uniqueEmail('ana');
  await getButton(page, 'Correct address').click();
  await fillField(page, 'E-mail address', email);
  await confirmSheet(page, 'Save and resend');
  await expect(rowOf(page, 'Ana Ruiz')).toContainText('Sent');
  expect(await world.mailbox.all(email, /please sign/)).toHaveLength(1);

  await getButton(page, 'Void').click();
  await confirmSheet(page, 'Void request');
  await expect(shown(page, 'Draft v1')).toBeVisible();
});
