import { RecordScreen } from '../../screens/common/RecordScreen';
import { FlaggedRecordsScreen } from '../../screens/owner/FlaggedRecordsScreen';
import { StoreRecordsScreen } from '../../screens/owner/StoreRecordsScreen';
import { OwnRecordsScreen } from '../../screens/worker/OwnRecordsScreen';

export const routes = [
  {
    name: 'StoreRecords',
    path: 'stores/:storeId/records',
    component: StoreRecordsScreen,
    role: 'owner',
  },
  {
    name: 'FlaggedRecords',
    path: 'stores/:storeId/flagged',
    component: FlaggedRecordsScreen,
    role: 'owner',
  },
  { name: 'OwnRecords', path: 'records', component: OwnRecordsScreen, role: 'worker' },
  { name: 'Record', path: 'records/:attendanceId', component: RecordScreen },
];
