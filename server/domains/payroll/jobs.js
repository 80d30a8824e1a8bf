import { retryPayslipMail } from './mailing.js';

export const jobs = [retryPayslipMail];
