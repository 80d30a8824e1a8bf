import { eraseDueAccounts } from './erasure.js';
import { purgeErasedBytes } from './purge.js';

export const jobs = [eraseDueAccounts, purgeErasedBytes];
