export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, gutter: 16, lg: 20, xl: 24, xxl: 32 };

export const radii = { field: 12, row: 18, media: 28, full: 999 };

export const sizes = { touchTarget: 44, primaryButton: 56, tabCapsule: 60 };

export const DISABLED_OPACITY = 0.45;
