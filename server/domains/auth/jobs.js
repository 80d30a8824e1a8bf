import { revokeIdleSessions } from './sessions.js';
import { deleteExpiredSignInCodes } from './signInCodes.js';

export const jobs = [deleteExpiredSignInCodes, revokeIdleSessions];
