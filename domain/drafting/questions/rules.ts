import { toMinor } from '../../values/money';
import { ask } from '../ask';
import { line, worth } from '../inputs';

export const permittedUse = ask('rules', 'permittedUse', line(300), {
  label: 'Permitted use',
  hint: 'Be precise. This completes “only for…”.',
  required: ({ assetType }) => assetType !== 'equipment',
  initial: ({ assetType }) => (assetType === 'office' ? 'general office use' : ''),
});

export const liabilityLimit = ask('rules', 'liabilityLimit', worth, {
  label: 'Liability insurance required',
  hint: 'The least coverage for each occurrence.',
  required: true,
  initial: ({ assetType, currency }) =>
    toMinor(['vehicle', 'boat', 'other'].includes(assetType) ? 300_000 : 1_000_000, currency),
});
