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

const company = (name: string, at: Setting['at']): AnswerValues => ({
  tenants: [
    { name, email: 'jordan@example.test', address: at('77 Cedar Lane'), signer: 'Jordan Ellis, Manager' },
  ],
});

const SAMPLES: Record<AssetType, (setting: Setting) => AnswerValues> = {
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
  office: ({ sum, at }) => ({
    ...company('Ellis Design LLC', at),
    address: at('200 Commerce Plaza'),
    unitLabel: '410',
    rentableArea: 2000,
    usableArea: 1740,
    endDate: '2030-01-31',
    buildOut: 'landlord',
    buildOutWork: 'new carpet and paint throughout, and one glass-walled conference room',
    optionYears: 3,
    rentAmount: sum(5000),
    increases: 'percent',
    expenses: 'modified',
    buildingArea: 25_000,
    parkingSpaces: 6,
  }),
  retail: ({ sum, at }) => ({
    ...company('Juniper Coffee LLC', at),
    address: at('35 Mill Square'),
    unitLabel: '12',
    rentableArea: 2000,
    tradeName: 'Juniper Coffee',
    endDate: '2032-01-31',
    buildOut: 'tenant',
    buildOutWork: 'a service counter, plumbing for an espresso bar, lighting and flooring',
    allowance: sum(30_000),
    rentAmount: sum(5000),
    increases: 'percent',
    salesPercent: 6,
    expenses: 'nnn',
    buildingArea: 25_000,
    expenseEstimate: sum(1300),
    expenseCap: 5,
    permittedUse: 'a café selling coffee, tea and baked goods',
    openingHours: '7 a.m. to 5 p.m. every day',
    serves: ['food'],
    exclusive: 'selling brewed coffee',
  }),
  vehicle: ({ sum }) => ({
    identifier: '1HGCY1F30SA004352',
    modelYear: 2025,
    makeAndModel: 'Honda Accord',
    bodyStyle: 'gray sedan',
    odometer: 8200,
    regularLessor: true,
    endDate: '2030-01-31',
    buyout: sum(18_000),
    rentAmount: sum(450),
    capitalizedCost: sum(32_000),
    downPayment: sum(2000),
    residual: sum(18_000),
    rentalTax: sum(28),
    cancellationFee: sum(900),
    returnFee: sum(350),
    officialFees: sum(240),
  }),
  boat: ({ sum, at }) => ({
    identifier: 'ABC12345L819',
    modelYear: 2019,
    makeAndModel: 'Catalina 385',
    vesselName: 'Second Wind',
    registration: '1290417',
    length: 39,
    grossTons: 14,
    engines: 'One Yanmar 40 hp diesel, serial E21744',
    inventory: 'Inflatable tender, two anchors, chartplotter, VHF radio and ten life jackets',
    homeBase: at('Slip 22, Harbor Marina'),
    endDate: '2027-07-31',
    rentAmount: sum(3800),
    waters: 'within 25 nautical miles of the home port',
    passengers: 8,
    agreedValue: sum(240_000),
  }),
  aircraft: ({ sum, at }) => ({
    ...company('Ellis Survey LLC', at),
    identifier: 'N123AZ',
    modelYear: 2016,
    makeAndModel: 'Cessna Citation CJ3+',
    airframeSerial: '525B-0499',
    engines: 'Two Williams FJ44-3A, serials 252801 and 252802',
    takeoffWeight: 13_870,
    hourMeter: 'log',
    homeBase: at('Municipal Airport'),
    rentAmount: sum(18_000),
    hourlyRate: sum(950),
    minimumHours: 10,
    reserveRate: sum(380),
    startHours: 2140.5,
    pilotMinimums: '2,500 hours in total and 100 in type',
    agreedValue: sum(6_500_000),
    liabilityLimit: sum(25_000_000),
  }),
  equipment: ({ sum, at }) => ({
    ...company('Ellis Earthworks LLC', at),
    items: [
      { description: 'Kubota KX040 excavator', serial: 'KX-41877', quantity: 1, lossValue: sum(62_000) },
      { description: 'Trenching bucket', serial: '', quantity: 2, lossValue: sum(1100) },
    ],
    usefulYears: 8,
    rentAmount: sum(2200),
    overageRate: sum(18),
    startHours: 412,
    permittedUse: 'excavation and grading',
  }),
  other: ({ sum }) => ({
    description: 'Steinway Model B grand piano',
    identifier: '598214',
    rentAmount: sum(400),
    permittedUse: 'practice and teaching at home',
    agreedValue: sum(85_000),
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
    ...SAMPLES[assetType](setting),
  };
  return withDefaults({ assetType, jurisdiction, currency, values: { ...sample, ...values }, reasons: {} });
}
