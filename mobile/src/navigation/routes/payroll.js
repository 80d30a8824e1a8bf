import { ExportCleanup } from '../../components/payroll/ExportCleanup';
import { IssuedPayslipScreen } from '../../screens/common/IssuedPayslipScreen';
import { DraftPayslipScreen } from '../../screens/owner/DraftPayslipScreen';
import { StorePayrollScreen } from '../../screens/owner/StorePayrollScreen';
import { PayslipListScreen } from '../../screens/worker/PayslipListScreen';

export const routes = [
  {
    name: 'StorePayroll',
    path: 'stores/:storeId/payroll',
    component: StorePayrollScreen,
    role: 'owner',
  },
  {
    name: 'DraftPayslip',
    path: 'stores/:storeId/payroll/:membershipId',
    component: DraftPayslipScreen,
    role: 'owner',
  },
  { name: 'PayslipList', path: 'payslips', component: PayslipListScreen, role: 'worker' },
  { name: 'IssuedPayslip', path: 'payslips/:payslipId', component: IssuedPayslipScreen },
];

export const effects = [{ name: 'ExportCleanup', component: ExportCleanup }];
