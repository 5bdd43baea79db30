import { setUpTenant } from '@/domain/account/operations';
import { createInviteCode } from '@/domain/tenants/operations';
import { tenantsByName } from '@/domain/tenants/queries';
import type { SampleStep } from './addSampleData';
import { LOGINS } from './logins';

const addTenantAccount: SampleStep = async (world, manager) => {
  const { name, email } = LOGINS.tenant;
  const directory = await world.store.list(tenantsByName({ managerId: manager.uid }));
  const record = directory.find((tenant) => tenant.email === email);
  if (!record) throw new Error(`No sample lease names ${email}.`);
  const { code } = await manager.call(createInviteCode, { tenantId: record.id });
  const tenant = await world.signIn(email);
  await tenant.call(setUpTenant, { name, country: 'US', code });
};

export default addTenantAccount;
