import { NotFoundScreen } from '../../screens/common/NotFoundScreen';
import * as account from './account';
import * as attendance from './attendance';
import * as checks from './checks';
import * as coverage from './coverage';
import * as hiring from './hiring';
import * as home from './home';
import * as messenger from './messenger';
import * as notifications from './notifications';
import * as pay from './pay';
import * as payroll from './payroll';
import * as requests from './requests';
import * as schedule from './schedule';
import * as stores from './stores';

/**
 * A domain's file exports `routes`, and optionally `effects`: `{ name, component, role? }` entries
 * whose components render nothing and stay mounted while the user is signed in.
 * @typedef {object} Route
 * @property {string} name
 * @property {string} path The screen's link, without the leading slash.
 * @property {React.ComponentType} component
 * @property {'owner' | 'worker'} [role] Omitted for a screen of both roles.
 * @property {{ icon: string, labelKey: string, useBadgeCount?: () => number }} [tab] Makes it a tab.
 */

// Tabs appear in this order.
const DOMAINS = [
  home,
  checks,
  attendance,
  stores,
  hiring,
  schedule,
  requests,
  coverage,
  pay,
  payroll,
  messenger,
  notifications,
  account,
];

const NOT_FOUND_ROUTE = { name: 'NotFound', path: '*', component: NotFoundScreen };

function filterByRole(entries, role) {
  return entries.filter((entry) => entry.role === undefined || entry.role === role);
}

export function listRoutes(role) {
  const routes = filterByRole(
    DOMAINS.flatMap((domain) => domain.routes),
    role,
  );
  return {
    tabRoutes: routes.filter((route) => route.tab),
    stackRoutes: [...routes.filter((route) => !route.tab), NOT_FOUND_ROUTE],
  };
}

export function listEffects(role) {
  return filterByRole(
    DOMAINS.flatMap((domain) => domain.effects ?? []),
    role,
  );
}
