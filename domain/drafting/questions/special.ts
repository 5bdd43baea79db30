import { ask } from '../ask';
import { longText } from '../inputs';

export const specialTerms = ask('special', 'specialTerms', longText(4000), {
  label: 'Special terms',
  hint: 'Anything else that you have agreed, in your own words, one point to a line. Most leases need none.',
});
