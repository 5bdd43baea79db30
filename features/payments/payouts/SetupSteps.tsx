import { Timeline } from '@/components/ui';

const STEPS = [
  {
    key: 'who',
    icon: 'person-outline',
    title: 'Confirm who is being paid',
    when: 'Stripe asks for a legal name, an address and a tax number.',
  },
  {
    key: 'bank',
    icon: 'business-outline',
    title: 'Add a bank account',
    when: 'Its number stays with Stripe.',
  },
  {
    key: 'rent',
    icon: 'cash-outline',
    title: 'Get paid',
    when: 'Stripe takes its processing fee from each payment. Leasemoor takes nothing.',
  },
] as const;

export function SetupSteps() {
  return <Timeline events={STEPS} />;
}
