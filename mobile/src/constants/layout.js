export const SPACE = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, section: 24, xxl: 32 };

export const RADIUS = {
  small: 10,
  control: 14,
  card: 20,
  tabBar: 22,
  hero: 24,
  sheet: 28,
  round: 999,
};

export const SIZE = {
  touch: 44,
  field: 48,
  largeButton: 54,
  checkButton: 60,
  column: 520,
  wideColumn: 1100,
};

export const SHADOW = {
  card: '0 4px 12px rgba(15, 23, 42, 0.05)',
  raised: '0 6px 16px rgba(11, 34, 83, 0.3)',
};
