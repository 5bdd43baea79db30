import { lettered, type Clause, type Draft } from '../../clauses/clause';
import { AFTER_BILLING } from '../../clauses/phrases';
import { liabilityLimit } from '../../drafting/questions/rules';
import { isPersonal } from '../goods/questions';
import * as asked from './questions';

export const distance = (draft: Draft, value: number) =>
  `${draft.count(value)} ${asked.distanceWord(draft)}${value === 1 ? '' : 's'}`;

export const theVehicle: Clause = {
  id: 'asset',
  title: 'The Vehicle',
  paragraphs: (draft) => [
    `Lessor leases to Lessee the ${draft.subject} (the “Vehicle”), with its keys, manuals and equipment. Its odometer reads ${distance(draft, asked.odometer(draft))}. This is a lease and not a purchase: Lessee will not own the Vehicle by making the payments.`,
    asked.titleBrand(draft) === 'clean'
      ? 'Lessor knows of no salvage, rebuilt, flood or similar brand on the Vehicle’s title.'
      : `The Vehicle’s title carries a ${asked.titleBrand(draft)} brand, which may affect its safety, its value and the cost of insuring it.`,
  ],
};

export const mileage: Clause = {
  id: 'mileage',
  title: 'Mileage',
  paragraphs(draft) {
    const [allowance, word] = [asked.allowance(draft), asked.distanceWord(draft)];
    if (!allowance) return ['There is no mileage limit and no charge for excess mileage.'];
    return [
      `The mileage allowance is ${distance(draft, allowance)} for each year of the Term, counted from the Start Date and from a reading of ${distance(draft, asked.odometer(draft))}. Each year’s allowance is available when that year begins and is prorated for a last part year. Unused ${word}s carry forward but earn no refund.`,
      `Lessee will give Lessor the odometer reading on request and at return. When a reading is past the allowance to date, Lessee will pay ${draft.money(asked.excessRate(draft))} for each excess ${word} not already charged, ${AFTER_BILLING}. No one may disconnect or alter the odometer.`,
    ];
  },
};

const use: Clause = {
  id: 'use',
  title: 'Drivers and permitted use',
  paragraphs: (draft) => [
    `The Vehicle is leased mainly for ${isPersonal(draft) ? 'personal, family or household' : 'business'} use. It may be driven only by ${isPersonal(draft) ? 'Lessee' : 'Lessee and Lessee’s authorized employees'}${asked.drivers(draft) && `, by ${asked.drivers(draft)},`} and by others whom Lessor approves in writing. Every driver must be licensed and covered by the insurance. Lessee will not let the Vehicle be used:`,
    ...lettered(
      [
        'unlawfully, or by anyone impaired by alcohol or drugs',
        'for racing, off the road, or to carry or tow more than it is rated for',
        asked.paidDriving(draft)
          ? 'for rideshare or delivery work, unless the insurance expressly covers it'
          : 'for rideshare, taxi or paid delivery services',
        'outside the country without Lessor’s written consent',
      ],
      'or',
    ),
    'Lessor will keep the Vehicle titled and registered, and Lessee will repay the fees for the Term and present it for any required inspection. Lessee pays for fuel or charging, tolls, parking, tickets, towing and impound.',
  ],
};

const tracking: Clause = {
  id: 'tracking',
  title: 'Location tracking',
  when: asked.tracked,
  emphasis: 'bold',
  paragraphs: () => [
    'The Vehicle has a device that reports its location and mileage. Lessee consents to this, will tell other drivers, and will not disable it. Lessor may use the data only to check mileage, arrange service, or find the Vehicle after a theft or a default, and will not sell it.',
  ],
};

const maintenance: Clause = {
  id: 'maintenance',
  title: 'Maintenance and repairs',
  paragraphs: (draft) => [
    `Lessee will have the Vehicle serviced on the manufacturer’s schedule, keep the records, act promptly on warning lights and recalls, and keep up its fluids and tire pressures. ${asked.servicer(draft) === 'lessee' ? 'Lessee' : 'Lessor'} pays for routine servicing and for tires, brakes and other parts that wear out. Lessor pays for mechanical failures that no warranty covers, unless misuse, neglect or an accident during the Term caused them. If such a failure or a safety recall keeps the Vehicle off the road for more than 7 days in a row, Lessor will supply a comparable vehicle or credit the Rent for the further days.`,
  ],
};

const insurance: Clause = {
  id: 'insurance',
  title: 'Insurance',
  paragraphs: (draft) => [
    'From delivery until return, Lessee will carry at its own cost:',
    ...lettered([
      `liability insurance for injury and property damage of at least ${draft.money(liabilityLimit(draft))} for each accident, naming Lessor as an additional insured`,
      'collision and comprehensive insurance for the Vehicle’s actual cash value, naming Lessor as loss payee',
      'any other coverage that the law requires',
    ]),
    'Lessee will show proof before delivery and at each renewal, and will tell Lessor at once of any cancellation. Lessee’s insurance is primary. Lessor provides none under this Lease.',
  ],
};

const totalLoss: Clause = {
  id: 'casualty',
  title: 'Accidents, damage and total loss',
  paragraphs: () => [
    'Lessee bears the risk of loss of or damage to the Vehicle from delivery until return, except for harm that Lessor causes. Lessee will report an accident or theft to Lessor and the insurer within 24 hours, and to the police as the law requires, and will have damage repaired by a qualified shop with parts of like quality.',
    'If the Vehicle is destroyed, damaged beyond economic repair, or stolen and not recovered within 30 days, this Lease ends as of the day of the loss, and Rent paid for later days is refunded. Lessor takes the insurance proceeds, and Lessee owes only the deductible and amounts already due: Lessor waives any gap between the proceeds and what it expected to receive. If the required insurance was not in force, or does not pay because of Lessee’s breach, Lessee owes the Vehicle’s actual cash value just before the loss.',
  ],
};

export const DRIVING_CLAUSES = [use, tracking, maintenance, insurance, totalLoss];
