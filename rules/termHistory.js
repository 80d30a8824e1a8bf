import { resolveTerm } from './terms.js';
import { addDays } from './time.js';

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
 * Lists the fields that `changes` sets back to their value of the day before `date`. That cancels the
 * change on `date`, whose row must then not pin the old value against later edits of earlier days.
 */
export function listRevertedFields(terms, date, changes) {
  const previousDate = addDays(date, -1);
  return Object.keys(changes).filter(
    (field) => changes[field] === resolveTerm(terms, field, previousDate),
  );
}
