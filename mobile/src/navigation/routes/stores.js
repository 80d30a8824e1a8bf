import { CreateStoreScreen } from '../../screens/owner/CreateStoreScreen';
import { EditStoreScreen } from '../../screens/owner/EditStoreScreen';
import { FindStoresScreen } from '../../screens/worker/FindStoresScreen';
import { StoreListingScreen } from '../../screens/worker/StoreListingScreen';

export const routes = [
  { name: 'CreateStore', path: 'stores/new', component: CreateStoreScreen, role: 'owner' },
  { name: 'EditStore', path: 'stores/:storeId/edit', component: EditStoreScreen, role: 'owner' },
  { name: 'FindStores', path: 'find', component: FindStoresScreen, role: 'worker' },
  { name: 'StoreListing', path: 'stores/:storeId', component: StoreListingScreen, role: 'worker' },
];
