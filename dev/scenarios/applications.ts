import { randomUUID } from 'node:crypto';
import type { FinishedForm } from '@/domain/applications/form';
import * as operations from '@/domain/applications/operations';
import { applications } from '@/domain/applications/records';
import { addMonths, dayIn, monthOf } from '@/domain/values/dates';
import { openedByApplicant } from '@/functions/src/applications/links';
import type { Actor, World } from '../world/world';
import { uniqueEmail } from './account';

export async function openApplications(manager: Actor, unitId: string, rent = 120_000) {
  return (await manager.call(operations.openApplications, { requestId: randomUUID(), unitId, rent })).linkId;
}

export async function invitedApplicant(
  world: World,
  manager: Actor,
  linkId: string,
  { name = 'Dana Whitlock', email = uniqueEmail('dana') } = {},
) {
  await manager.call(operations.inviteApplicant, { linkId, name, email });
  const { token, link } = await world.mailbox.latest(email, /^Your application/);
  const { id } = (await openedByApplicant(world.store, token, world.clock.now())).application;
  return {
    applicationId: id,
    name,
    email,
    token,
    link,
    current: () => world.store.require(applications, id),
  };
}

type Details = Partial<FinishedForm> & { email?: string; consent?: boolean };

/** Someone who has applied and, unless told otherwise, authorized screening. */
export async function applicant(world: World, manager: Actor, linkId: string, details: Details = {}) {
  const invited = await invitedApplicant(world, manager, linkId, details);
  const { token, name } = invited;
  const form: FinishedForm = {
    name,
    phone: '(512) 555-0163',
    startDate: addMonths(dayIn(monthOf(world.clock.now()), 1), 2),
    termMonths: 12,
    income: 480_000,
    incomeSource: 'Lone Star Dental',
    incomeContact: 'Rae Lindqvist, (512) 555-0119',
    addresses: [
      {
        address: '18 Pecan Court, Austin, TX 78745',
        stay: '3 to 5 years',
        landlord: 'Pecan Court Homes, (512) 555-0188',
      },
    ],
    references: [{ name: 'Theo Marsh', contact: 'theo@example.test' }],
    note: '',
    ...details,
  };
  await world.visitor.call(operations.submitApplication, { token, form });
  if (details.consent !== false) {
    await world.visitor.call(operations.authorizeScreening, { token, agreed: true, signedName: name });
  }
  return invited;
}
