import { useLocalSearchParams } from 'expo-router';
import { ListCard, ListRow, Screen } from '@/components/ui';
import { CALCULATORS } from '@/domain/calculators/calculators';
import { CALCULATOR_KINDS } from '@/domain/calculators/records';
import { CALCULATOR_ICONS } from './icons';
import { SavedCalculations } from './SavedCalculations';

export function CalculatorsScreen() {
  const { propertyId } = useLocalSearchParams<{ propertyId?: string }>();
  return (
    <Screen title="Calculators" back="/more" width="form">
      <ListCard>
        {CALCULATOR_KINDS.map((kind) => (
          <ListRow
            key={kind}
            icon={CALCULATOR_ICONS[kind]}
            tone="gold"
            title={CALCULATORS[kind].title}
            subtitle={CALCULATORS[kind].about}
            href={{ pathname: '/calculators/[kind]', params: { kind, propertyId } }}
          />
        ))}
      </ListCard>
      <SavedCalculations />
    </Screen>
  );
}
