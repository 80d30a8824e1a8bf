/** Generators of bad input. A field is addressed by its `keys` within a body or a query. */
import fc from 'fast-check';

const DATE_PATTERN = /^\d{4}-\d{2}-\d{2}/;
const TIME_PATTERN = /^\d{2}:\d{2}$/;

const IMPOSSIBLE_DATES = ['2027-02-29', '2027-04-31', '2027-13-01', '0000-01-01', '9999-12-31'];
const IMPOSSIBLE_TIMES = ['24:01', '25:00', '09:60', '-1:00'];
const HUGE_NUMBERS = [2 ** 53, -(2 ** 53), 1e21, Number.MAX_VALUE, '9'.repeat(400)];

const BOUNDARY_DATES = ['1900-01-01', '1969-12-29', '2028-02-29', '2099-12-28', '2099-12-31'];
const BOUNDARY_TIMES = ['00:00', '23:59', '24:00'];
const BOUNDARY_NUMBERS = [0, -1, 0.5, 1, 90, -180, 1440, 1_000_000, 2 ** 31, 2 ** 53 - 1];
const UNUSUAL_TEXTS = ['', ' ', '\0', '\uD800', '😀', '"\'%_*\\', '{{name}} $t(x)', '__proto__'];

/** Lists `{ keys, value }` for every nested value of `container`. */
export function listFields(container, parentKeys = []) {
  return Object.entries(container).flatMap(([key, value]) => {
    const keys = [...parentKeys, key];
    const isContainer = typeof value === 'object' && value !== null;
    return [{ keys, value }, ...(isContainer ? listFields(value, keys) : [])];
  });
}

export function replaceField(container, [key, ...nestedKeys], value) {
  const copy = structuredClone(container);
  copy[key] = nestedKeys.length === 0 ? value : replaceField(container[key], nestedKeys, value);
  return copy;
}

/** Returns those of `dates`, `times` and `numbers` that suit the field. An instant keeps its time. */
function selectByFormat(validValue, { dates, times, numbers }) {
  if (typeof validValue === 'number') return numbers;
  if (typeof validValue !== 'string') return [];
  if (DATE_PATTERN.test(validValue)) {
    return dates.map((date) => validValue.replace(DATE_PATTERN, date));
  }
  return TIME_PATTERN.test(validValue) ? times : [];
}

function listImpossibleValues(validValue) {
  return selectByFormat(validValue, {
    dates: IMPOSSIBLE_DATES,
    times: IMPOSSIBLE_TIMES,
    numbers: HUGE_NUMBERS,
  });
}

/** Lists values that a body field must refuse: wrong types, impossible dates and huge numbers. */
export function listInvalidBodyValues(validValue) {
  const wrongTypes = [true, 7, 'text'].filter(
    (value) => typeof value !== typeof (validValue ?? ''),
  );
  const wrongContainer = Array.isArray(validValue) ? { value: validValue } : [validValue];
  return [...wrongTypes, wrongContainer, ...listImpossibleValues(validValue)];
}

/** Lists values that a query field must refuse. An array stands for a repeated key. */
export function listInvalidQueryValues(validValue) {
  const wrongTypes = typeof validValue === 'number' ? ['text', 'NaN', 'Infinity'] : [];
  return [...wrongTypes, [validValue, validValue], ...listImpossibleValues(validValue)];
}

/** Generates values that a field may accept or refuse. Undefined omits the field. */
export function generateUnusualValue(validValue) {
  const boundaryValues = selectByFormat(validValue, {
    dates: BOUNDARY_DATES,
    times: BOUNDARY_TIMES,
    numbers: BOUNDARY_NUMBERS,
  });
  return fc.oneof(
    { weight: 3, arbitrary: fc.constantFrom(undefined, null, ...boundaryValues) },
    { weight: 2, arbitrary: fc.constantFrom(...UNUSUAL_TEXTS, 'x'.repeat(3000)) },
    { weight: 1, arbitrary: fc.jsonValue({ maxDepth: 2, stringUnit: 'grapheme' }) },
  );
}
