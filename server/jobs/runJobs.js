import * as attendance from '../domains/attendance/jobs.js';
import * as auth from '../domains/auth/jobs.js';
import * as coverage from '../domains/coverage/jobs.js';
import * as deletion from '../domains/deletion/jobs.js';
import * as employment from '../domains/employment/jobs.js';
import * as notifications from '../domains/notifications/jobs.js';
import * as payroll from '../domains/payroll/jobs.js';
import * as photos from '../domains/photos/jobs.js';
import * as requests from '../domains/requests/jobs.js';

const JOBS = [
  employment,
  attendance,
  requests,
  coverage,
  payroll,
  notifications,
  photos,
  deletion,
  auth,
].flatMap((domain) => domain.jobs);

/**
 * Runs every job once. A job is `async (context) => void`; it is idempotent and processes all that
 * is due at `clock.now()`, so one run catches up after downtime. A failed job does not stop the rest.
 * @throws {AggregateError} After all jobs ran, if any failed.
 */
export async function runJobs(context) {
  const errors = [];
  for (const job of JOBS) {
    try {
      await job(context);
    } catch (error) {
      errors.push(new Error(`Job ${job.name} failed`, { cause: error }));
    }
  }
  if (errors.length > 0) throw new AggregateError(errors, `${errors.length} job(s) failed`);
}
