import { once } from 'node:events';
import { Worker } from 'node:worker_threads';

const THREAD_ENTRY = new URL('./renderThread.js', import.meta.url);

let previousRender = Promise.resolve();

async function renderInThread(workerData) {
  const [{ fileName, bytes }] = await once(new Worker(THREAD_ENTRY, { workerData }), 'message');
  return { fileName, bytes: Buffer.from(bytes) };
}

/**
 * Renders in a worker thread, because a large store's workbook would block check-ins for seconds.
 * One thread runs at a time, which bounds memory.
 * @param {'payslipPdf' | 'workbook'} kind
 * @returns {Promise<{ fileName: string, bytes: Buffer }>}
 */
export function renderDocument(kind, content, language) {
  const render = previousRender.then(() => renderInThread({ kind, content, language }));
  previousRender = Promise.allSettled([render]);
  return render;
}
