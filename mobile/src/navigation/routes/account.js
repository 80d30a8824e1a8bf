import { DataUseScreen } from '../../screens/common/DataUseScreen';
import { DeleteAccountScreen } from '../../screens/common/DeleteAccountScreen';
import { EditProfileScreen } from '../../screens/common/EditProfileScreen';
import { LanguageScreen } from '../../screens/common/LanguageScreen';
import { MoreScreen } from '../../screens/common/MoreScreen';
import { PasskeysScreen } from '../../screens/common/PasskeysScreen';
import { SignedInDevicesScreen } from '../../screens/common/SignedInDevicesScreen';

export const routes = [
  {
    name: 'More',
    path: 'more',
    component: MoreScreen,
    tab: { icon: 'grid', labelKey: 'common.tabs.more' },
  },
  { name: 'EditProfile', path: 'profile', component: EditProfileScreen },
  { name: 'Language', path: 'settings/language', component: LanguageScreen },
  { name: 'Passkeys', path: 'settings/passkeys', component: PasskeysScreen },
  { name: 'SignedInDevices', path: 'settings/devices', component: SignedInDevicesScreen },
  { name: 'DataUse', path: 'settings/privacy', component: DataUseScreen },
  { name: 'DeleteAccount', path: 'settings/deletion', component: DeleteAccountScreen },
];
