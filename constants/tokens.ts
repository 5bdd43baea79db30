export const space = { none: 0, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export type Space = keyof typeof space;

export const radius = { sm: 8, md: 12, lg: 16, round: 999 } as const;

export const typeScale = {
  display: { fontSize: 34, lineHeight: 40, letterSpacing: -0.6 },
  headline: { fontSize: 28, lineHeight: 34, letterSpacing: -0.4 },
  title: { fontSize: 24, lineHeight: 30, letterSpacing: -0.3 },
  heading: { fontSize: 20, lineHeight: 26, letterSpacing: -0.2 },
  subheading: { fontSize: 17, lineHeight: 24 },
  body: { fontSize: 15, lineHeight: 22 },
  small: { fontSize: 13, lineHeight: 18 },
  caption: { fontSize: 11, lineHeight: 16 },
} as const;

export const shadow = {
  card: '0 1px 3px rgba(14, 32, 53, 0.06)',
  raised: '0 12px 32px rgba(14, 32, 53, 0.16)',
} as const;

export const layout = {
  touchTarget: 44,
  control: 48,
  sidebar: 220,
  dialog: 480,
  form: 640,
  content: 960,
} as const;

export const breakpoints = { singleColumn: 300, narrow: 360, wide: 720, desktop: 1024 } as const;
