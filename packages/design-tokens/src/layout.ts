export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 28, xxxl: 40 } as const;

export const radius = { small: 8, card: 14, sheet: 26, pill: 999 } as const;

export const heroRadius = {
  borderTopLeftRadius: 4,
  borderTopRightRadius: 26,
  borderBottomRightRadius: 4,
  borderBottomLeftRadius: 26,
} as const;

export const sizes = { screenMargin: 20, touchTarget: 44, control: 52 } as const;

export const TRANSITION_DURATION_MS = 240;
