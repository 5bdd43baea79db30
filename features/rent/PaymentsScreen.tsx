import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { FilterPills, ListCard } from '@/components/ui';
import { ListScreen } from '@/components/ui/ListScreen';
import type { Lease } from '@/domain/leases/records';
import { billedLeases } from '@/domain/rent/queries';
import type { IncomeTotal } from '@/domain/rent/records';
import { searchTermOf } from '@/domain/values/search';
import { QueuedItems } from '@/features/offline/QueuedItems';
import { PayoutPrompt } from '@/features/payments/PayoutPrompt';
import { usePaged } from '@/hooks/useRecords';
import { useUser } from '@/hooks/useUser';
import { queryClient } from '@/lib/queryClient';
import { ChooseLeaseSheet } from './ChooseLeaseSheet';
import { IncomeRow } from './IncomeRow';
import { LeaseRow } from './LeaseRow';
import { RECORD_PAYMENT } from './links';
import { PAYMENT_VIEWS } from './paymentViews';
import { PortfolioFigures } from './PortfolioFigures';
import { useCurrencies } from './useCurrencies';
import { usePortfolioQueries } from './usePortfolioQueries';

export function PaymentsScreen() {
  const params = useLocalSearchParams<{ show?: string; currency?: string }>();
  const [search, setSearch] = useState('');
  const [choosing, setChoosing] = useState(false);
  const managerId = useUser().id;
  const currencies = useCurrencies();
  const currency = params.currency ?? currencies[0];
  const view = PAYMENT_VIEWS.find(({ value }) => value === params.show) ?? PAYMENT_VIEWS[0];
  const queries = {
    ...usePortfolioQueries({ managerId, currency }),
    all: billedLeases({ managerId, searchTerms: searchTermOf(search) }),
  };
  const rows = usePaged<Lease | IncomeTotal>(queries[view.value]);
  const isNew = view.value === 'all' && !search && rows.data?.length === 0 && !rows.isPlaceholderData;

  const header = (
    <>
      {currencies.length > 1 && (
        <FilterPills
          label="Currency"
          options={currencies.map((value) => ({ value, label: value }))}
          value={currency}
          onChange={(chosen) => router.setParams({ currency: chosen })}
        />
      )}
      <PortfolioFigures scope={{ managerId, currency }} />
      <PayoutPrompt />
      <QueuedItems kind="payment" />
      <FilterPills
        label="Show"
        options={PAYMENT_VIEWS}
        value={view.value}
        onChange={(show) => router.setParams({ show })}
      />
    </>
  );
  return (
    <>
      <ListScreen
        title="Payments"
        actions={[!isNew && { ...RECORD_PAYMENT, icon: 'add', onPress: () => setChoosing(true) }]}
        menu={[
          { label: 'Set up payouts', icon: 'business-outline', href: '/payouts' },
          { label: 'Reports', icon: 'bar-chart-outline', href: '/reports' },
        ]}
        header={isNew ? undefined : header}
        search={
          view.value === 'all' && !isNew
            ? { label: 'Search tenants and properties', value: search, onSearch: setSearch }
            : undefined
        }
        query={rows}
        empty={view.empty}
        onRefresh={() => queryClient.invalidateQueries()}
        renderRow={(row) => (
          <ListCard>
            {'income' in row ? <IncomeRow total={row} /> : <LeaseRow lease={row} figure={view.figure} />}
          </ListCard>
        )}
      />
      {choosing && <ChooseLeaseSheet onClose={() => setChoosing(false)} />}
    </>
  );
}
