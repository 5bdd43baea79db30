import type { AssetType } from '@/domain/assets/assetType';
import type { Answers, AnswerValues } from '@/domain/drafting/answers';
import { withDefaults } from '@/domain/drafting/startAnswers';
import { placeOf } from '@/domain/places/place';
import { toMinor } from '@/domain/values/money';

interface Setting {
  sum: (major: number) => number;
  at: (street: string) => string;
}

const everyLease = ({ at }: Setting): AnswerValues => ({
  tenants: [
    { name: 'Jordan Ellis', email: 'jordan@example.test', phone: '555-0142', address: at('77 Cedar Lane') },
  ],
  lessorName: 'Morgan Reyes',
  lessorEmail: 'morgan@example.test',
  lessorPhone: '555-0100',
  lessorAddress: at('900 Market Street'),
  startDate: '2027-02-01',
});

const SAMPLES: Partial<Record<AssetType, (setting: Setting) => AnswerValues>> = {
  home: ({ sum, at }) => ({
    address: at('52 Orchard Road'),
    yearBuilt: 1964,
    appliances: 'range, refrigerator, dishwasher, washer and dryer',
    parking: 'the garage and driveway',
    features: ['septic'],
    rentAmount: sum(2400),
    petsAllowed: true,
    pets: 'one dog under 50 pounds',
    rentersInsurance: true,
  }),
  apartment: ({ sum, at }) => ({
    address: at('418 Maple Street'),
    unitLabel: '2B',
    yearBuilt: 1996,
    buildingUnits: 8,
    appliances: 'range, refrigerator and dishwasher',
    rentAmount: sum(1200),
    utilitiesIncluded: ['water', 'sewer', 'trash'],
  }),
  condo: ({ sum, at }) => ({
    address: at('1 Harbor View Drive'),
    unitLabel: '1104',
    yearBuilt: 2008,
    buildingUnits: 120,
    associationName: 'Harbor View Condominium Association',
    needsApproval: true,
    parking: 'garage space 61',
    rentAmount: sum(2100),
    utilitiesIncluded: ['water', 'trash'],
  }),
};

/** Complete answers for any asset in any place. Whatever is not given has the wizard's default. */
export function sampleAnswers(
  assetType: AssetType,
  jurisdiction = 'US-TX',
  values: AnswerValues = {},
): Answers {
  const { name, currency } = placeOf(jurisdiction);
  const setting: Setting = {
    sum: (major) => toMinor(major, currency),
    at: (street) => `${street}, Fairview, ${name}`,
  };
  const sample = {
    ...everyLease(setting),
    exciseTaxNumber: 'GE-123-456-7890-01',
    ...SAMPLES[assetType]?.(setting),
  };
  return withDefaults({ assetType, jurisdiction, currency, values: { ...sample, ...values }, reasons: {} });
}
