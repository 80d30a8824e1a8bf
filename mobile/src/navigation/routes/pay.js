import { CalculationScreen } from '../../screens/common/CalculationScreen';
import { CalculatorScreen } from '../../screens/common/CalculatorScreen';
import { SavedCalculationsScreen } from '../../screens/common/SavedCalculationsScreen';
import { ExpectedPayScreen } from '../../screens/worker/ExpectedPayScreen';

export const routes = [
  { name: 'ExpectedPay', path: 'pay', component: ExpectedPayScreen, role: 'worker' },
  { name: 'Calculator', path: 'calculator', component: CalculatorScreen },
  { name: 'SavedCalculations', path: 'calculations', component: SavedCalculationsScreen },
  { name: 'Calculation', path: 'calculations/:calculationId', component: CalculationScreen },
];
