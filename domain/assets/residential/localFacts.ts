import { present } from '../../clauses/clause';
import type { Answers } from '../../drafting/answers';
import { ask } from '../../drafting/ask';
import { choices, code, date, longText, yesNo } from '../../drafting/inputs';
import { inUnitedStates, placeAsksAbout } from '../../drafting/localRules';
import { buildingUnits } from './questions';

/** Things that only the manager knows. Most keys are the triggers of local disclosures. */
const FACT_LABELS = {
  flood_zone: 'It is in a 100-year floodplain or flood hazard area',
  flood_history: 'It has flooded before',
  rent_regulated: 'Local rent control or stabilization covers it',
  subsidized: 'A housing voucher or subsidy pays part of the rent',
  rent_cap_exempt: 'It is a house or condo with no corporate owner, so the state rent cap doesn’t cover it',
  large_landlord: 'A corporation or REIT that has other rental buildings owns it',
  low_floor: 'It is below the third story',
  shared_meter: 'The tenant’s meter also serves other space',
  known_mold: 'There is mold, or there has been a mold test',
  known_bed_bugs: 'It or a unit next to it has bed bugs',
  code_violations: 'There are open code violations or inspection orders',
  foreclosure: 'A foreclosure or mortgage default is pending',
  demolition_planned: 'Demolition, conversion or major rehabilitation is planned',
  meth_history: 'Methamphetamine was made there or contaminated it',
  known_contamination: 'It has or had hazardous contamination',
  known_drywall: 'It has defective drywall',
  near_military: 'It is near a military installation',
  near_ordnance: 'A former munitions site is within a mile',
  pest_contract: 'There is a recurring pest control contract',
  concession: 'The tenant is getting a rent concession',
  tenant_refrigerator: 'The tenant asked to bring their own refrigerator',
  service_member: 'A service member is paying an above-standard deposit',
  foreign_language: 'You negotiated in Spanish, Chinese, Tagalog, Vietnamese or Korean',
};
type LocalFact = keyof typeof FACT_LABELS;

const CONDITIONS: Partial<Record<LocalFact, string>> = {
  shared_meter:
    'a utility meter for the Premises also serves other space, so Tenant’s bill includes service that others use',
  known_mold: 'mold is present at the property, or the property has been tested for mold',
  known_bed_bugs: 'the Premises or an adjoining unit has bed bugs or is being treated for them',
  code_violations: 'the property has open code violations or inspection orders',
  foreclosure: 'a foreclosure, forfeiture or mortgage default affecting the property is pending',
  demolition_planned: 'demolition, conversion or major rehabilitation that could displace Tenant is planned',
  meth_history: 'methamphetamine was made at the property or has contaminated it',
  known_contamination: 'the property is or has been contaminated by hazardous or radioactive material',
  known_drywall: 'the Premises contain defective drywall that has not been repaired',
  near_military:
    'the property is near a military installation and may be affected by its noise, accident risk or other operations',
  near_ordnance: 'a former military site that may contain explosive munitions lies within one mile',
};

function isOffered(fact: LocalFact, answers: Answers) {
  if (fact.startsWith('flood')) return true;
  if (fact === 'rent_regulated' || fact === 'subsidized') return inUnitedStates(answers);
  if (fact === 'known_bed_bugs') return answers.assetType !== 'home' || placeAsksAbout(answers, 'bed_bugs');
  if (fact === 'large_landlord') return placeAsksAbout(answers, 'rent_reporting');
  return placeAsksAbout(answers, fact) && !(fact === 'rent_cap_exempt' && answers.assetType === 'apartment');
}

export const localFacts = ask('jurisdiction', 'localFacts', choices(FACT_LABELS, isOffered), {
  label: 'Which of these are true?',
  hint: 'Each adds a disclosure to the lease or to your checklist.',
});

export const isSo = (fact: string, answers: Answers) => localFacts(answers).some((ticked) => ticked === fact);

export const knownConditions = (answers: Answers) =>
  present(localFacts(answers).map((fact) => CONDITIONS[fact]));

export const conditionDetails = ask('jurisdiction', 'conditionDetails', longText(), {
  label: 'Details for the tenant',
  hint: 'What, where and when, and what has been done or agreed about it.',
  required: true,
  when: (answers) => knownConditions(answers).length > 0,
});

export const floodDetails = ask('jurisdiction', 'floodDetails', longText(400), {
  label: 'When did it flood, and how badly?',
  required: true,
  when: (answers) => isSo('flood_history', answers),
});

export const hasSprinklers = ask('jurisdiction', 'hasSprinklers', yesNo, {
  label: 'It has working fire sprinklers',
  when: (answers) => placeAsksAbout(answers, 'sprinkler'),
});

export const sprinklersInspected = ask('jurisdiction', 'sprinklersInspected', date, {
  label: 'Sprinklers last maintained and inspected',
  required: true,
  when: hasSprinklers,
});

export const lacksOccupancyCertificate = ask('jurisdiction', 'lacksOccupancyCertificate', yesNo, {
  label: 'It needs a certificate of occupancy and has no valid one',
  when: (answers) => placeAsksAbout(answers, 'certificate_of_occupancy') && buildingUnits(answers) <= 3,
});

export const exciseTaxNumber = ask('jurisdiction', 'exciseTaxNumber', code, {
  label: 'Landlord’s general excise tax number',
  required: true,
  when: (answers) => placeAsksAbout(answers, 'excise_tax_number'),
});

export const LOCAL_QUESTIONS = [
  localFacts,
  floodDetails,
  conditionDetails,
  hasSprinklers,
  sprinklersInspected,
  lacksOccupancyCertificate,
  exciseTaxNumber,
];
