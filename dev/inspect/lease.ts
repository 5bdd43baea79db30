import { parseArgs } from 'node:util';
import { ASSET_TYPES } from '@/domain/assets/assetType';
import { readableText } from '@/domain/document/readableText';
import { assembleLease } from '@/domain/drafting/assembleLease';
import { COUNTRIES, placeOf } from '@/domain/places/place';
import { countryOf } from '@/domain/places/placeCode';
import { sampleAnswers } from '../scenarios/answers';

/** Every US state is in the table, so an unknown one is a typo. Abroad, any region stands for its country. */
const isPlace = (code: string) =>
  /^[A-Z]{2}(-[A-Z]{2,3})?$/.test(code) &&
  (countryOf(code) === 'US'
    ? placeOf(code).code === code
    : COUNTRIES.some((country) => country.code === countryOf(code)));

/** `lease --asset TYPE --place CODE`: the lease that sample answers give. */
export default function inspectLease(args: string[]): string {
  const { values } = parseArgs({
    args,
    options: { asset: { type: 'string', default: 'apartment' }, place: { type: 'string', default: 'US-TX' } },
  });
  const assetType = ASSET_TYPES.find((type) => type === values.asset.toLowerCase());
  if (!assetType)
    throw new Error(`There is no asset type "${values.asset}". Use one of: ${ASSET_TYPES.join(', ')}.`);
  const place = values.place.toUpperCase();
  if (!isPlace(place))
    throw new Error(`There is no place "${values.place}". Use a code such as US-TX, GB-ENG or NZ.`);
  return readableText(assembleLease(sampleAnswers(assetType, place)));
}
