import { share, type Minor } from '../values/money';

export const renewedRent = (current: Minor, increasePercent: number): Minor =>
  share(current, 100 + increasePercent, 100);

/** To two decimal places. Negative for a cut. */
export const increasePercentOf = (current: Minor, next: Minor) =>
  share(next - current, 10_000, current) / 100;
