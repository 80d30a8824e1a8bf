const TABULAR = { fontVariant: ['tabular-nums'] };

/** Line heights are explicit because a Hangul font's own are taller than a Latin font's. */
export const TYPOGRAPHY = {
  money: { fontSize: 38, fontWeight: '900', lineHeight: 46, ...TABULAR },
  figure: { fontSize: 24, fontWeight: '800', lineHeight: 30, ...TABULAR },
  header: { fontSize: 18, fontWeight: '800', lineHeight: 24 },
  title: { fontSize: 15, fontWeight: '700', lineHeight: 20 },
  amount: { fontSize: 15, fontWeight: '700', lineHeight: 20, ...TABULAR },
  body: { fontSize: 14, fontWeight: '500', lineHeight: 20 },
  caption: { fontSize: 12, fontWeight: '500', lineHeight: 17 },
  pill: { fontSize: 12, fontWeight: '700', lineHeight: 16 },
  micro: { fontSize: 11, fontWeight: '700', ...TABULAR },
  label: {
    fontSize: 11,
    fontWeight: '800',
    lineHeight: 15,
    letterSpacing: 0.5,
    textTransform: 'uppercase',
  },
};
