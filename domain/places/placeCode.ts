import * as v from 'valibot';

/** A country (`NZ`), or a country and one of its regions (`US-TX`, `GB-ENG`), as in ISO 3166. */
export const placeCodeSchema = v.pipe(
  v.string('Choose a place.'),
  v.regex(/^[A-Z]{2}(-[A-Z]{2,3})?$/, 'Choose a place.'),
);

export const countryOf = (placeCode: string) => placeCode.slice(0, 2);
