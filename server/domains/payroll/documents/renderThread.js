/** The worker thread of `renderDocument`. */
import { parentPort, workerData } from 'node:worker_threads';
import { createPayslipPdf } from './payslipPdf.js';
import { createWorkbook } from './workbook.js';

const RENDERERS_BY_KIND = { payslipPdf: createPayslipPdf, workbook: createWorkbook };

const { kind, content, language } = workerData;
parentPort.postMessage(await RENDERERS_BY_KIND[kind](content, language));
