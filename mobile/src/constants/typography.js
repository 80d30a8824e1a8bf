const TABULAR = { fontVariant: ['tabular-nums'] };

export const TYPOGRAPHY = {
  money: { fontSize: 38, fontWeight: '900', ...TABULAR },
  figure: { fontSize: 24, fontWeight: '800', ...TABULAR },
  header: { fontSize: 18, fontWeight: '800' },
  title: { fontSize: 15, fontWeight: '700' },
  amount: { fontSize: 15, fontWeight: '700', ...TABULAR },
  body: { fontSize: 14, fontWeight: '500', lineHeight: 20 },
  caption: { fontSize: 12, fontWeight: '500', lineHeight: 17 },
  pill: { fontSize: 12, fontWeight: '700' },
  micro: { fontSize: 11, fontWeight: '700', ...TABULAR },
  label: { fontSize: 11, fontWeight: '800', letterSpacing: 0.5, textTransform: 'uppercase' },
};
