import { RecordScreen } from '../../screens/common/RecordScreen';
import { FlaggedRecordsScreen } from '../../screens/owner/FlaggedRecordsScreen';
import { StoreRecordsScreen } from '../../screens/owner/StoreRecordsScreen';
import { MyRecordsScreen } from '../../screens/worker/MyRecordsScreen';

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
  { name: 'MyRecords', path: 'records', component: MyRecordsScreen, role: 'worker' },
  { name: 'Record', path: 'records/:attendanceId', component: RecordScreen },
];
