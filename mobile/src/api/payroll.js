import { exportFile } from '../device/fileExport';
import { fetchFile } from './downloads';
import { useApiMutation, useApiQuery, usePagedApiQuery } from './hooks';
import { http } from './http';
import { PAY_EVENTS } from './pay';

const PAYROLL_CHANGED = ['payroll.changed'];
const AMOUNT_EVENTS = [...PAY_EVENTS, ...PAYROLL_CHANGED];

/** The period that contains `date`; without it, the one due for payment. A worker gets their own. */
export function usePayroll(storeId, date, options) {
  return useApiQuery(`/stores/${storeId}/payroll`, {
    params: { date },
    refreshOn: [...AMOUNT_EVENTS, 'request.changed'],
    scope: { storeId },
    ...options,
  });
}

export function useLabourCosts(storeId, date) {
  return useApiQuery(`/stores/${storeId}/payroll/costs`, {
    params: { date },
    refreshOn: AMOUNT_EVENTS,
    scope: { storeId },
  });
}

export function useMembershipPayroll({ storeId, membershipId, date }) {
  return useApiQuery(`/memberships/${membershipId}/payroll`, {
    params: { date },
    refreshOn: AMOUNT_EVENTS,
    scope: { storeId, membershipId },
  });
}

export function usePayslips() {
  return usePagedApiQuery('/payslips', { refreshOn: PAYROLL_CHANGED });
}

export function usePayslip(payslipId) {
  return useApiQuery(`/payslips/${payslipId}`, { refreshOn: PAYROLL_CHANGED });
}

function usePayrollMutation(storeId, sendRequest) {
  return useApiMutation(sendRequest, PAYROLL_CHANGED, { storeId });
}

export function useClosePeriod(storeId) {
  return usePayrollMutation(storeId, (input) =>
    http.post(`/stores/${storeId}/payroll/close`, input),
  );
}

export function useReopenPeriod(storeId) {
  return usePayrollMutation(storeId, (input) =>
    http.post(`/stores/${storeId}/payroll/reopen`, input),
  );
}

/** Without `adjustmentId`, saving adds a new adjustment. */
export function useSaveAdjustment({ storeId, membershipId }, adjustmentId) {
  return usePayrollMutation(storeId, (input) =>
    adjustmentId
      ? http.patch(`/adjustments/${adjustmentId}`, input)
      : http.post(`/memberships/${membershipId}/adjustments`, input),
  );
}

export function useRemoveAdjustment(storeId, adjustmentId) {
  return usePayrollMutation(storeId, () => http.delete(`/adjustments/${adjustmentId}`));
}

export async function exportWorkbook(storeId, date) {
  await exportFile(await fetchFile(`/stores/${storeId}/payroll/workbook`, { date }));
}

export async function exportPayslipPdf(payslipId) {
  await exportFile(await fetchFile(`/payslips/${payslipId}/pdf`));
}
