export const METER_WORDS = {
  mileage: {
    row: {
      icon: 'speedometer-outline',
      title: 'Odometer readings',
      subtitle: 'Charge for distance past the allowance',
    },
    figure: 'Odometer reading',
    date: 'Read on',
  },
  hours: {
    row: { icon: 'stopwatch-outline', title: 'Hour meter readings', subtitle: 'Charge for the hours used' },
    figure: 'Hour meter reading',
    date: 'Read on',
  },
  sales: {
    row: {
      icon: 'storefront-outline',
      title: 'Gross sales',
      subtitle: 'Charge percentage rent above the breakpoint',
    },
    figure: 'Gross sales since the last report',
    date: 'Sales through',
  },
} as const;
