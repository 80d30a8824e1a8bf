/**
 * Lists the dated changes of `fields`, oldest first. A field's initial value has a null
 * `previousValue`, and a row that repeats the value in force is omitted.
 * @param {Array<{ effectiveFrom: string }>} terms As for `resolveTerm`.
 * @param {string[]} fields
 * @returns {Array<{ effectiveFrom: string, field: string, value: any, previousValue: any }>}
 */
export function listTermChanges(terms, fields) {
  const changes = [];
  const currentValues = {};
  for (const term of terms) {
    for (const field of fields) {
      const value = term[field];
      const previousValue = currentValues[field] ?? null;
      if (value === null || value === previousValue) continue;
      changes.push({ effectiveFrom: term.effectiveFrom, field, value, previousValue });
      currentValues[field] = value;
    }
  }
  return changes;
}

/**
 * Lists the stored values that repeat the one in force. The history does not show them, so they must
 * be cleared: otherwise they would undo a later edit of earlier days.
 * @returns {Array<{ effectiveFrom: string, field: string }>}
 */
export function listRedundantTerms(terms, fields) {
  return fields.flatMap((field) =>
    terms
      .filter((term) => term[field] !== null)
      .filter((term, index, rows) => term[field] === rows[index - 1]?.[field])
      .map(({ effectiveFrom }) => ({ effectiveFrom, field })),
  );
}
