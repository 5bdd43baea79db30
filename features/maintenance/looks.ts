import type { IconName } from '@/components/ui';
import type { Tone } from '@/constants/colors';
import type { Category } from '@/domain/maintenance/categories';
import { STATUS_LABELS } from '@/domain/maintenance/progress';
import { maintenanceStatusSchema, type MaintenanceStatus, type Urgency } from '@/domain/maintenance/records';

export const STATUS_OPTIONS = maintenanceStatusSchema.options.map((value) => ({
  value,
  label: STATUS_LABELS[value],
}));

export const STATUS_LOOKS: Record<MaintenanceStatus, { tone: Tone; icon: IconName }> = {
  open: { tone: 'warning', icon: 'flag-outline' },
  in_progress: { tone: 'info', icon: 'construct-outline' },
  resolved: { tone: 'success', icon: 'checkmark-circle-outline' },
  closed: { tone: 'neutral', icon: 'archive-outline' },
};

export const URGENCY_WORDS: Record<Urgency, { label: string; hint: string }> = {
  low: { label: 'Low', hint: 'Whenever it is convenient' },
  normal: { label: 'Normal', hint: 'In the next few days' },
  emergency: { label: 'Emergency', hint: 'It is unsafe, or causing damage now' },
};

export const CATEGORY_ICONS: Record<Category, IconName> = {
  plumbing: 'water-outline',
  electrical: 'flash-outline',
  climate: 'thermometer-outline',
  appliance: 'cube-outline',
  access: 'key-outline',
  structure: 'home-outline',
  pests: 'bug-outline',
  grounds: 'leaf-outline',
  signage: 'storefront-outline',
  engine: 'cog-outline',
  tires: 'disc-outline',
  bodywork: 'car-outline',
  interior: 'layers-outline',
  hull: 'boat-outline',
  rigging: 'flag-outline',
  instruments: 'speedometer-outline',
  airframe: 'airplane-outline',
  breakdown: 'power-outline',
  damage: 'bandage-outline',
  service: 'calendar-outline',
  safety: 'shield-checkmark-outline',
  other: 'construct-outline',
};
