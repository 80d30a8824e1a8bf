export function toShiftSnapshot({ id, date, start, end, breakMin }) {
  return { id, date, start, end, breakMin };
}

/** Returns the value of the `shiftSnapshots` column. */
export function serializeShifts(shifts) {
  return JSON.stringify(shifts.map(toShiftSnapshot));
}
