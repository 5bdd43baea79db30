import { addMs, HOUR_MS } from '@/domain/values/dates';
import { changeRequest, readUpTo, reportProblem, sendMessage, storedPhoto } from '../scenarios/inbox';
import { sampleLease } from '../scenarios/sampleRecords';
import type { SampleStep } from './addSampleData';
import { LOGINS } from './logins';

const addInboxData: SampleStep = async (world, manager) => {
  const now = world.clock.now();
  const setHoursAgo = (hours: number) => world.clock.set(addMs(now, -hours * HOUR_MS));
  const priya = await world.actor(LOGINS.tenant.email);
  const mapleLease = await sampleLease(world, manager, 'Priya');
  const cedarLease = await sampleLease(world, manager, 'Mateo');
  const mateo = await world.actor('mateo@leasemoor.test');

  setHoursAgo(200);
  const lockRequest = await reportProblem(world, priya, mapleLease, {
    title: 'Back door lock sticks',
    category: 'access',
    urgency: 'low',
  });
  setHoursAgo(150);
  await changeRequest(manager, lockRequest, { status: 'resolved', note: 'Replaced the strike plate.' });

  setHoursAgo(50);
  const ceilingRequest = await reportProblem(world, priya, mapleLease, {
    title: 'Stain on the bedroom ceiling',
    description: 'It appeared after the storm and is about a foot across. I am home after 3 most days.',
    category: 'structure',
    photoKeys: [await storedPhoto(world, priya, 'ceilingStain')],
  });
  setHoursAgo(47);
  await changeRequest(manager, ceilingRequest, {
    status: 'in_progress',
    note: 'The roofer will check the flashing first.',
    contractor: { name: 'Barton Roofing', phone: '(512) 555-0186' },
  });

  setHoursAgo(26);
  const photoKey = await storedPhoto(world, priya, 'ceilingStain');
  await readUpTo(
    world,
    manager,
    await sendMessage(world, priya, mapleLease, 'It has grown a little.', photoKey),
  );
  setHoursAgo(25.8);
  const question = 'Thanks for the photo. Could the roofer come the day after tomorrow at 4?';
  await readUpTo(world, priya, await sendMessage(world, manager, mapleLease, question));
  setHoursAgo(2);
  await sendMessage(world, priya, mapleLease, 'That works. I will leave the side gate open.');

  setHoursAgo(1);
  await reportProblem(world, mateo, cedarLease, {
    title: 'Water pooling under the kitchen sink',
    description: 'The trap drips even with the faucet off. We have put a bucket under it.',
    urgency: 'emergency',
    photoKeys: [await storedPhoto(world, mateo, 'drippingTrap')],
  });
  setHoursAgo(0.8);
  await sendMessage(
    world,
    manager,
    cedarLease,
    'Please close the valve under the sink. I am calling a plumber.',
  );
};

export default addInboxData;
