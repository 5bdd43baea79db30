import { beforeAll, describe, expect, it, vi } from 'vitest';
import { newManager, uniqueEmail } from '@/dev/scenarios/account';
import { applicant, invitedApplicant, openApplications } from '@/dev/scenarios/applications';
import { makePro } from '@/dev/scenarios/plan';
import { addProperty } from '@/dev/scenarios/properties';
import { blankForm } from '@/domain/applications/form';
import * as operations from '@/domain/applications/operations';
import { recordsOfApplication } from '@/domain/applications/queries';
import { expectRefusal, useWorld } from '../support/world';

const world = useWorld();
const report = {
  agency: { name: 'Elsewhere Reports', address: '1 Main Street, Dayton, OH', phone: '1-800-555-0100' },
  date: '2027-01-04',
  score: 590,
  scoreRange: '300 to 850',
  scoreFactors: 'Late payments\nHigh balances',
  evictions: 0,
  criminalRecords: null,
  summary: '',
};
let manager, linkId;

const linkFor = async (owner, property = {}) =>
  openApplications(owner, (await addProperty(world, owner, property)).unit.id);
const open = (token) => world.visitor.call(operations.openApplicationLink, { token });
const order = (applicationId, by = manager) =>
  by.call(operations.orderScreening, { applicationId, certified: true });
const record = (applicationId, by = manager) =>
  by.call(operations.recordReport, { applicationId, certified: true, report });
const decide = (applicationId, decision, by = manager) =>
  by.call(operations.decideApplication, { applicationId, message: '', reportPlayedPart: false, ...decision });
const reaches = (current, state) =>
  expect.poll(async () => (await current()).screening.state, { timeout: 30_000 }).toBe(state);
const recordsOf = (applicationId) =>
  world.store.list(recordsOfApplication({ managerId: manager.uid, applicationId }));
const contentsOf = (...names) =>
  Promise.all(
    names.map(async (name) => (await world.store.db.collection(name).get()).docs.map((doc) => doc.data())),
  );

beforeAll(async () => {
  manager = await newManager(world);
  await makePro(world, manager);
  linkId = await linkFor(manager);
});

describe('application links', () => {
  it('give each applicant their own, which resumes, and stop once closed', async () => {
    const linkId = await linkFor(manager);
    const shared = (await manager.call(operations.shareApplicationLink, { linkId })).url.split('#')[1];
    const [ana, ben] = [
      await invitedApplicant(world, manager, linkId),
      await applicant(world, manager, linkId),
    ];
    const form = { ...blankForm('Ana'), income: 333_300 };
    await world.visitor.call(operations.saveApplication, {
      token: ana.token,
      form,
      applicationId: ben.applicationId,
    });
    const start = () =>
      world.visitor.call(operations.startApplication, { token: shared, name: 'Eve', email: ana.email });
    await start();

    expect((await open((await world.mailbox.latest(ana.email)).token)).application.form).toEqual(form);
    expect((await open(ben.token)).application).toMatchObject({
      email: ben.email,
      form: { income: 480_000 },
    });
    expect((await open(shared)).application).toBeNull();
    expect((await ana.current()).form).toBeNull();
    await expectRefusal(world.visitor.call(operations.saveApplication, { token: shared, form }), 'forbidden');

    await manager.call(operations.closeApplications, { linkId });
    await expectRefusal(start(), 'applications_closed');
    const finished = (await ben.current()).form;
    await expectRefusal(
      world.visitor.call(operations.submitApplication, { token: ana.token, form: finished }),
      'applications_closed',
    );
  });

  it('follow local law on forms and criminal history', async () => {
    await expectRefusal(linkFor(manager, { jurisdiction: 'AU-VIC' }), 'prescribed_form');
    const { current } = await invitedApplicant(
      world,
      manager,
      await linkFor(manager, { jurisdiction: 'US-NJ' }),
    );
    expect((await current()).authorization.statement).toContain('my credit and eviction history');
  });
});

describe('screening', () => {
  it('is refused without consent, once it is withdrawn, and without a certified purpose', async () => {
    const { applicationId, token } = await applicant(world, manager, linkId, { consent: false });
    await expectRefusal(order(applicationId), 'no_consent');
    await expectRefusal(record(applicationId), 'no_consent');

    await world.visitor.call(operations.authorizeScreening, {
      token,
      agreed: true,
      signedName: 'D. Whitlock',
    });
    expect(await recordsOf(applicationId)).toMatchObject([
      {
        kind: 'consent',
        name: 'D. Whitlock',
        wording: expect.stringContaining((await open(token)).application.authorization.statement),
      },
    ]);
    await expectRefusal(
      manager.call(operations.orderScreening, { applicationId, certified: false }),
      'invalid',
    );
    await world.visitor.call(operations.withdrawAuthorization, { token });
    await expectRefusal(order(applicationId), 'no_consent');
    expect(await world.desk('/screening/orders')).not.toHaveProperty(applicationId);
  });

  it('is refused on Free, which can still decide', async () => {
    const free = await newManager(world);
    const { applicationId, email } = await applicant(world, free, await linkFor(free));
    await expectRefusal(order(applicationId, free), 'upgrade_needed');
    await expectRefusal(record(applicationId, free), 'upgrade_needed');
    await decide(applicationId, { outcome: 'declined' }, free);
    expect((await world.mailbox.latest(email, /^A decision/)).text).not.toContain('consumer report');
  });

  it('keeps one order through a delay and a retry, ignores repeated and unsigned callbacks, and tells the applicant nothing', async () => {
    const { applicationId, token, current } = await applicant(world, manager, linkId, {
      email: uniqueEmail('slow'),
    });
    const seenByApplicant = await open(token);
    await order(applicationId);
    await reaches(current, 'delayed');
    const { screeningRef } = await current();

    const forged = {
      eventId: 'x',
      orderId: applicationId,
      reference: screeningRef,
      state: 'complete',
      report,
    };
    const rawBody = Buffer.from(JSON.stringify(forged));
    await expectRefusal(world.backend.receiveWebhook('screening', { rawBody, headers: {} }), 'forbidden');

    await order(applicationId);
    await world.mailbox.latest(manager.email, /is ready/);
    const complete = await current();
    expect(complete).toMatchObject({ status: 'complete', screeningRef, result: { score: 742 } });

    await world.desk('/screening/callback', { orderId: applicationId });
    await expectRefusal(record(applicationId), 'report_received');
    expect(await current()).toEqual(complete);
    expect(await world.mailbox.all(manager.email, /is ready/)).toHaveLength(1);
    expect(await open(token)).toEqual(seenByApplicant);
  });

  it('shows as failed when the agency cannot be reached', async () => {
    const { applicationId, current } = await applicant(world, manager, linkId);
    vi.spyOn(world.services.screening, 'order').mockRejectedValueOnce(new Error('Connection refused'));
    await order(applicationId);
    expect(await current()).toMatchObject({ screeningRef: null, screening: { state: 'failed' } });
  });
});

describe('a decision', () => {
  it('that sets a condition because of a report sends one adverse action notice, and keeps it', async () => {
    const { applicationId, email } = await applicant(world, manager, linkId);
    const decision = { outcome: 'conditional', message: 'A guarantor signs.', reportPlayedPart: true };
    await expectRefusal(decide(applicationId, decision), 'no_report');
    await record(applicationId);
    await decide(applicationId, decision);
    await decide(applicationId, decision);
    await expectRefusal(decide(applicationId, { outcome: 'declined' }), 'application_decided');

    const notices = await world.mailbox.all(email, /^Notice of adverse action/);
    expect(notices).toHaveLength(1);
    const kept = (await recordsOf(applicationId)).find(({ kind }) => kind === 'notice');
    const required = [
      'A guarantor signs.',
      ...Object.values(report.agency),
      'did not make the decision',
      'free copy',
      '60 days',
      'dispute',
      '590',
      '300 to 850',
      'January 4, 2027',
      'Late payments; High balances',
    ];
    for (const words of required)
      for (const text of [notices[0].text, kept.wording]) expect(text).toContain(words);
  });

  it('to approve converts once, however often it is asked', async () => {
    const { applicationId, email } = await applicant(world, manager, linkId, {
      startDate: '2027-06-01',
      termMonths: 18,
    });
    const convert = () => manager.call(operations.convertApplication, { applicationId });
    await expectRefusal(convert(), 'application_not_approved');
    await decide(applicationId, { outcome: 'approved' });

    const { leaseId } = await convert();
    const stored = () => contentsOf('leases', 'tenants', 'leaseVersions', 'applications');
    const once = await stored();
    expect(once[0]).toMatchObject([
      { id: leaseId, status: 'draft', startDate: '2027-06-01', endDate: '2028-11-30', rentAmount: 120_000 },
    ]);
    expect(once[1]).toMatchObject([{ name: 'Dana Whitlock', email }]);
    expect(await convert()).toEqual({ leaseId });
    expect(await stored()).toEqual(once);
  });
});
