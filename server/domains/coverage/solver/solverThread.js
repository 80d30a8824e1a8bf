import { parentPort, workerData } from 'node:worker_threads';
import { searchPlans } from './searchPlans.js';

await searchPlans(workerData, (proposal) => parentPort.postMessage(proposal));
