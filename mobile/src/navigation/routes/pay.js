import { ExpectedPayScreen } from '../../screens/worker/ExpectedPayScreen';

export const routes = [
  { name: 'ExpectedPay', path: 'pay', component: ExpectedPayScreen, role: 'worker' },
];
