import { ApplicationsScreen } from '../../screens/owner/ApplicationsScreen';
import { InviteLinkScreen } from '../../screens/owner/InviteLinkScreen';
import { InvitesScreen } from '../../screens/owner/InvitesScreen';
import { MembershipScreen } from '../../screens/owner/MembershipScreen';
import { StaffScreen } from '../../screens/owner/StaffScreen';
import { JoinScreen } from '../../screens/worker/JoinScreen';
import { OwnApplicationsScreen } from '../../screens/worker/OwnApplicationsScreen';

export const routes = [
  {
    name: 'Applications',
    path: 'stores/:storeId/applications',
    component: ApplicationsScreen,
    role: 'owner',
  },
  { name: 'Staff', path: 'stores/:storeId/staff', component: StaffScreen, role: 'owner' },
  { name: 'Invites', path: 'stores/:storeId/invites', component: InvitesScreen, role: 'owner' },
  {
    name: 'Membership',
    path: 'memberships/:membershipId',
    component: MembershipScreen,
    role: 'owner',
  },
  { name: 'InviteLink', path: 'join/:code?', component: InviteLinkScreen, role: 'owner' },
  {
    name: 'OwnApplications',
    path: 'applications',
    component: OwnApplicationsScreen,
    role: 'worker',
  },
  { name: 'Join', path: 'join/:code?', component: JoinScreen, role: 'worker' },
];
