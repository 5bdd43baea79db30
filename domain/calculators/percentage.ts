import { share, type Minor } from '../values/money';

/** `part` as a percentage of `whole`, to two decimal places. */
export const percentage = (part: Minor, whole: Minor) => share(part, 10_000, whole) / 100;
