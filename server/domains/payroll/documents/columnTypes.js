/**
 * The workbook's column types. `toCell` takes a non-null value, and `width` is in characters.
 * @typedef {{ width: number, toCell: (value: any) => object, isSummable?: boolean }} ColumnType
 */
import { MINUTES_PER_HOUR, toKoreanDate, toKoreanTime } from '@dangbeon/rules/time.js';

/** The `@` format keeps text such as `=1+1` from becoming a formula when the cell is edited. */
function toTextCell(value) {
  return { type: String, format: '@', value };
}

function toIntegerCell(value) {
  return { type: Number, format: '#,##0', value };
}

function toHoursCell(minutes) {
  return { type: Number, format: '#,##0.00', value: minutes / MINUTES_PER_HOUR };
}

function toDateCell(date) {
  return { type: Date, format: 'yyyy-mm-dd', value: new Date(date) };
}

/** Excel has no time zones and shows a Date's UTC fields, so those carry the Korean time. */
function toDateTimeCell(instant) {
  const value = new Date(`${toKoreanDate(instant)}T${toKoreanTime(instant)}Z`);
  return { type: Date, format: 'yyyy-mm-dd hh:mm', value };
}

export const TEXT = { width: 16, toCell: toTextCell };
export const LONG_TEXT = { width: 48, toCell: toTextCell };
export const INTEGER = { width: 12, toCell: toIntegerCell };
export const AMOUNT = { width: 14, toCell: toIntegerCell, isSummable: true };
export const HOURS = { width: 12, toCell: toHoursCell, isSummable: true };
export const DATE = { width: 12, toCell: toDateCell };
export const DATE_TIME = { width: 18, toCell: toDateTimeCell };
