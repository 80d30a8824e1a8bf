/**
 * Returns the value of `field` in force on `date`. A date before every row gets the first value.
 * @param {Array<{ effectiveFrom: string }>} terms Ascending by `effectiveFrom`. A null field means
 *   that the row did not change it.
 */
export function resolveTerm(terms, field, date) {
  const changes = terms.filter((term) => term[field] !== null);
  return (changes.findLast((term) => term.effectiveFrom <= date) ?? changes[0])[field];
}

/**
 * The `effectiveFrom` of a store's or membership's initial terms. It precedes every accepted date,
 * so a later change never overwrites them for earlier days.
 */
export const INITIAL_TERMS_DATE = '0001-01-01';

/** Returns `value`, or null if it is undefined or already in force on `date`. */
export function getChangedTerm(terms, field, date, value) {
  return value === undefined || value === resolveTerm(terms, field, date) ? null : value;
}

export function isEmployedOn(membership, date) {
  return (
    membership.startDate <= date && (membership.endDate === null || date <= membership.endDate)
  );
}
