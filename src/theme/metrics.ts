export const spacing = {
  xxs: 2,
  xs: 4,
  sm: 8,
  /** Between cards. */
  gap: 10,
  md: 12,
  /** Inside cards and rows. */
  row: 14,
  /** Around a screen's content. */
  lg: 16,
  xl: 24,
  xxl: 32,
} as const;

export const radii = {
  xs: 6,
  sm: 8,
  md: 12,
  control: 16,
  card: 18,
  hero: 24,
  sheet: 32,
  pill: 999,
} as const;

export const sizes = {
  touchTarget: 48,
  button: 52,
  pill: 36,
  badge: 24,
  row: 56,
  border: 1,
  borderStrong: 2,
  wideLayoutMinWidth: 720,
  contentMaxWidth: 692,
  listPane: { width: 410, maxWidth: '46%' },
  panelWidth: 316,
  sheetMaxWidth: 560,
  dialogMaxWidth: 400,
  headerButtonMinWidth: 120,
  segmentedControlMinWidth: 208,
  icon: { xs: 12, sm: 16, md: 20, lg: 24, xl: 32 },
  tile: { xs: 24, sm: 40, md: 46, lg: 56, xl: 76 },
  toggle: { width: 46, height: 28, thumb: 20 },
  dayBar: { heroHeight: 16, labelWidth: 60, minSpanWidth: 6 },
  timelineTextMinWidth: 124,
  timeColumn: { hours24: 40, hours12: 64 },
  sheetHandle: { width: 40, height: 4 },
} as const;

export const opacities = { pressed: 0.6, disabled: 0.45 } as const;

/** Milliseconds. */
export const durations = { toggle: 140, sheet: 220 } as const;
