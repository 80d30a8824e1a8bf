/** The app's light palette, as far as documents use it. */
export const COLORS = {
  navy: '#0B2253',
  tint: '#EEF4FF',
  mutedFill: '#F1F5F9',
  border: '#CBD5E1',
  text: '#0F172A',
  secondary: '#475569',
  onFill: '#FFFFFF',
  bad: '#991B1B',
  badFill: '#FEE2E2',
};
