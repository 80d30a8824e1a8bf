import readExcelFile from 'read-excel-file/node';
import { extractText } from 'unpdf';
import { MONDAY, startWorkplace, workShift } from './scenario.js';

/** The morning of the payday that follows the period of MONDAY. */
export const PAYDAY_MORNING = '2027-04-01T10:00:00+09:00';

/** Returns a workplace on payday, whose worker earned 40,000 in March with one `record`. */
export async function startPayday(t, options) {
  const workplace = await startWorkplace(t, options);
  const record = await workShift(workplace);
  await workplace.api.clock.set(PAYDAY_MORNING);
  return { ...workplace, record };
}

export function getPayroll({ owner, store }, user = owner) {
  return user.get(`/stores/${store.id}/payroll`, { date: MONDAY });
}

export function closePayroll({ owner, store }, fields) {
  return owner.post(`/stores/${store.id}/payroll/close`, { date: MONDAY, ...fields });
}

export function reopenPayroll({ owner, store }, fields) {
  return owner.post(`/stores/${store.id}/payroll/reopen`, {
    date: MONDAY,
    reason: 'A shift was missing',
    ...fields,
  });
}

export function addAdjustment({ owner, membership }, fields) {
  return owner.post(`/memberships/${membership.id}/adjustments`, {
    date: MONDAY,
    kind: 'bonus',
    amount: 60_000,
    ...fields,
  });
}

export async function getLatestPayslip({ worker }) {
  const { items } = await worker.get('/payslips');
  return worker.get(`/payslips/${items[0].id}`);
}

/** Returns the PDF's text with each run of white space reduced to one space. */
export async function readPayslipPdf(user, payslipId) {
  const response = await user.fetch(`/payslips/${payslipId}/pdf`);
  const { text } = await extractText(new Uint8Array(await response.arrayBuffer()));
  return text.join(' ').replace(/\s+/g, ' ');
}

function toRowObjects([headers, ...rows]) {
  return rows.map((row) => Object.fromEntries(row.map((cell, index) => [headers[index], cell])));
}

/** Returns each sheet's rows by sheet name. A row maps column headers to cell values. */
export async function readWorkbook({ owner, store }, user = owner) {
  const response = await user.fetch(`/stores/${store.id}/payroll/workbook?date=${MONDAY}`);
  const sheets = await readExcelFile(Buffer.from(await response.arrayBuffer()));
  return Object.fromEntries(sheets.map(({ sheet, data }) => [sheet, toRowObjects(data)]));
}
