import { row } from '../../clauses/clause';
import { limit, stop, task, warning } from '../../drafting/advice';
import type { Answers } from '../../drafting/answers';
import { inUnitedStates } from '../../drafting/localRules';
import { identifier, tidyIdentifier } from '../../drafting/questions/asset';
import { capitalized } from '../../values/text';
import { buyoutRow, goods, goodsClauses } from '../goods/profile';
import {
  agreedValue,
  describedWith,
  GOODS_QUESTIONS,
  homeBase,
  makeAndModel,
  modelYear,
} from '../goods/questions';
import type { AssetProfile } from '../profile';
import { demise, redelivery, theVessel, VOYAGE_CLAUSES } from './clauses';
import * as asked from './questions';

const PASSENGER_CITE = '46 U.S.C. § 2101';

function passengerLimit(answers: Answers) {
  const isSmallAndForHire = asked.payingPassengers(answers) && asked.grossTons(answers) < 100;
  const [most, wanted] = [isSmallAndForHire ? 6 : 12, asked.passengers(answers)];
  const boat = isSmallAndForHire ? 'a boat under 100 gross tons with a paying passenger' : 'a chartered boat';
  const message = `Without a Coast Guard certificate of inspection, ${boat} may carry at most ${most} passengers, even at the dock.`;
  const fix = { label: `Set to ${most}`, values: { passengers: most } };
  return (
    inUnitedStates(answers) &&
    wanted > most &&
    limit(`passengers-${wanted}`, asked.passengers, message, PASSENGER_CITE, fix)
  );
}

export const boat: AssetProfile = {
  ...goods,
  title: 'Bareboat Charter Agreement',
  assetTerm: 'Vessel',
  describe: (answers) =>
    describedWith(
      answers,
      asked.vesselName(answers) && `named “${asked.vesselName(answers)}”`,
      identifier(answers) ? `HIN ${tidyIdentifier(answers)}` : `number ${asked.registration(answers)}`,
    ),
  questions: [
    identifier,
    modelYear,
    makeAndModel,
    ...asked.BOAT_QUESTIONS,
    homeBase,
    agreedValue,
    ...GOODS_QUESTIONS,
  ],
  clauses: goodsClauses({ subject: [theVessel, demise], operation: VOYAGE_CLAUSES, ending: [redelivery] }),
  keyTerms: (draft) => [
    row('Waters', capitalized(asked.waters(draft))),
    row('Passenger limit', draft.count(asked.passengers(draft))),
    row('Agreed Value', draft.money(agreedValue(draft))),
    buyoutRow(draft),
  ],
  findings: (answers) => [
    ...goods.findings(answers),
    asked.crew(answers) === 'owner' &&
      stop(
        'crewed-charter',
        asked.crew,
        'If the owner runs the boat or picks its crew, this is a crewed charter and not a bareboat one. The owner stays responsible as its operator, needs a licensed captain and may be held to six passengers. Leasemoor writes only bareboat charters.',
        inUnitedStates(answers) ? PASSENGER_CITE : '',
      ),
    passengerLimit(answers),
    asked.liveaboard(answers) &&
      warning(
        'liveaboard',
        asked.liveaboard,
        'Someone who lives aboard may gain a residential tenant’s rights, and many marinas and insurers forbid it.',
      ),
  ],
  checklist: (answers) => [
    ...goods.checklist(answers),
    task(
      'charter-insurance',
      'Insurance for charter use',
      'Most pleasure-boat policies exclude charters. Get the insurer’s agreement in writing.',
    ),
    answers.jurisdiction === 'US-FL' &&
      task(
        'us-fl-livery-permit',
        'Livery permit',
        'Florida requires one if you advertise the boat for rent without a crew.',
        'Fla. Stat. § 327.54',
      ),
  ],
};
