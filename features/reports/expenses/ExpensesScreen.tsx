import { useLocalSearchParams } from 'expo-router';
import { Card, IconBadge, Row, Stack, Text } from '@/components/ui';
import { ListScreen } from '@/components/ui/ListScreen';
import { properties } from '@/domain/properties/records';
import { CATEGORIES } from '@/domain/reports/categories';
import { expensesByDate } from '@/domain/reports/queries';
import type { Expense } from '@/domain/reports/records';
import { useFormat } from '@/hooks/useFormat';
import { usePaged, useRecord } from '@/hooks/useRecords';
import { useUser } from '@/hooks/useUser';
import { CATEGORY_ICONS } from './categoryIcons';

function ExpenseRow({ expense }: { expense: Expense }) {
  const format = useFormat();
  const property = useRecord(properties, expense.propertyId).data;
  return (
    <Card href={`/expenses/${expense.id}`}>
      <Row gap="md" align="start">
        <IconBadge icon={CATEGORY_ICONS[expense.category]} tone="gold" />
        <Stack grow gap="none">
          <Row align="start">
            <Text grow weight="semibold">
              {CATEGORIES[expense.category].label}
            </Text>
            <Text weight="semibold" numeric>
              {format.money(expense.amount, expense.currency)}
            </Text>
          </Row>
          <Text variant="small" tone="secondary" numberOfLines={1}>
            {[format.date(expense.date), property?.name].filter(Boolean).join(' · ')}
          </Text>
          {expense.note ? (
            <Text variant="small" tone="secondary" numberOfLines={1}>
              {expense.note}
            </Text>
          ) : null}
        </Stack>
      </Row>
    </Card>
  );
}

export function ExpensesScreen() {
  const { propertyId } = useLocalSearchParams<{ propertyId?: string }>();
  const query = usePaged(expensesByDate({ ownerId: useUser().id, propertyId }));
  const property = useRecord(properties, propertyId).data;
  const add = {
    label: 'Add expense',
    icon: 'add',
    href: { pathname: '/expenses/new', params: { propertyId } },
  } as const;
  return (
    <ListScreen
      title="Expenses"
      subtitle={property?.name}
      back="/more"
      width="form"
      actions={[add]}
      query={query}
      renderRow={(expense) => <ExpenseRow expense={expense} />}
      empty={{
        icon: 'receipt-outline',
        title: 'No expenses yet',
        hint: 'Record repairs, taxes and other costs as they come, and your tax-time figures add themselves up.',
        action: { ...add, label: 'Add your first expense' },
      }}
    />
  );
}
