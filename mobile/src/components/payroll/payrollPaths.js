export function getDraftPayslipPath({ storeId, from }, membershipId) {
  return `/stores/${storeId}/payroll/${membershipId}?date=${from}`;
}

export function getEntryPath(payroll, { payslipId, membershipId }) {
  return payslipId ? `/payslips/${payslipId}` : getDraftPayslipPath(payroll, membershipId);
}
