import { NeedsScreen } from '../../screens/owner/NeedsScreen';
import { AvailabilityScreen } from '../../screens/worker/AvailabilityScreen';

export const routes = [
  { name: 'Availability', path: 'availability', component: AvailabilityScreen, role: 'worker' },
  { name: 'Needs', path: 'stores/:storeId/needs', component: NeedsScreen, role: 'owner' },
];
