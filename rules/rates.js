/** Returns the row of the rates file in force on `date`; an earlier date gets the oldest row. */
export function getRatesOn(rates, date) {
  return rates.rows.findLast((row) => row.effectiveFrom <= date) ?? rates.rows[0];
}
