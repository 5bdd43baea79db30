import { getLocales } from 'expo-localization';
import { COUNTRIES, type Place } from '@/domain/places/place';

export const optionOfPlace = ({ code, name }: Place) => ({ value: code, label: name });

export const COUNTRY_OPTIONS = COUNTRIES.map(optionOfPlace);

export function deviceCountry() {
  const { regionCode } = getLocales()[0];
  return COUNTRIES.find(({ code }) => code === regionCode)?.code ?? '';
}
