import { Avatar, ContactButtons, ListRow } from '@/components/ui';
import { accessOf } from '@/domain/tenants/access';
import type { Tenant } from '@/domain/tenants/records';
import { now } from '@/lib/services';
import { ACCESS_WORDS } from './accessWords';

export function TenantRow({ tenant }: { tenant: Tenant }) {
  return (
    <ListRow
      title={tenant.name}
      subtitle={ACCESS_WORDS[accessOf(tenant, now())].label}
      leading={<Avatar name={tenant.name} />}
      action={<ContactButtons person={tenant} />}
      href={`/tenants/${tenant.id}`}
    />
  );
}
