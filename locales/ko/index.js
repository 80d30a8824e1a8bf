import common from './common.js';
import auth from './auth.js';
import account from './account.js';
import attendance from './attendance.js';
import calculators from './calculators.js';
import checks from './checks.js';
import coverage from './coverage.js';
import hiring from './hiring.js';
import home from './home.js';
import messenger from './messenger.js';
import notifications from './notifications.js';
import pay from './pay.js';
import payroll from './payroll.js';
import photos from './photos.js';
import places from './places.js';
import requests from './requests.js';
import schedule from './schedule.js';
import staff from './staff.js';
import stores from './stores.js';
import support from './support.js';

export default {
  common,
  auth,
  account,
  attendance,
  calculators,
  checks,
  coverage,
  hiring,
  home,
  messenger,
  notifications,
  pay,
  payroll,
  photos,
  places,
  requests,
  schedule,
  staff,
  stores,
  support,
};
