import { Worker } from 'node:worker_threads';
import { ApiError } from '../../../http/ApiError.js';

const THREAD_URL = new URL('./solverThread.js', import.meta.url);
const TIME_LIMIT_MS = 5000;
const MAX_PENDING_SOLVES = 6;

let pendingCount = 0;
let queueTail = Promise.resolve();

/**
 * Each solve has a thread of its own, so the solver holds no memory while idle. HiGHS reads its own
 * time limit only between steps, so the limit ends the thread and keeps the last proposal instead.
 */
async function runSolverThread(problem) {
  const thread = new Worker(THREAD_URL, { workerData: problem });
  let bestProposal = null;
  let timer;
  try {
    await new Promise((resolve, reject) => {
      timer = setTimeout(resolve, TIME_LIMIT_MS);
      thread.on('error', reject);
      thread.on('exit', resolve);
      thread.on('message', (proposal) => {
        bestProposal = proposal;
        if (proposal.isOptimal) resolve();
      });
    });
  } finally {
    clearTimeout(timer);
    // Not awaited: teardown waits for background compilation, which would delay the response.
    thread.terminate();
  }
  if (!bestProposal) throw new ApiError(429, 'coverage.solverBusy');
  return bestProposal;
}

/**
 * Resolves with the best plan found within the time limit. Solves run one at a time, which leaves
 * the other cores to requests.
 * @returns {Promise<import('./searchPlans.js').Proposal>}
 */
export async function solveWeek(problem) {
  if (pendingCount >= MAX_PENDING_SOLVES) throw new ApiError(429, 'coverage.solverBusy');
  pendingCount += 1;
  const solving = queueTail.then(() => runSolverThread(problem));
  queueTail = Promise.allSettled([solving]).then(() => {
    pendingCount -= 1;
  });
  return solving;
}
