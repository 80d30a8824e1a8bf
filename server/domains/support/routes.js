import { inquiryListQuery } from '@dangbeon/rules/inputs/messenger.js';
import { Router } from 'express';
import { ApiError } from '../../http/ApiError.js';
import { PAGE_SIZE, toPage } from '../../http/pagination.js';
import { isSupportStaff } from '../users/views.js';
import { closeInquiry, openInquiry } from './inquiries.js';
import { countOpenInquiries, listInquiries } from './queries.js';
import { toInquiryView } from './views.js';

export const router = Router();

function requireSupportStaff(req, res, next) {
  if (!isSupportStaff(req.context.settings, req.user)) throw new ApiError(403, 'support.staffOnly');
  next();
}

router.post('/inquiries', async (req, res) => {
  res.json(toInquiryView(req.context, await openInquiry(req.context, req.user.id), req.user));
});

router.get('/inquiries', requireSupportStaff, (req, res) => {
  const { db } = req.context;
  const rows = listInquiries(db, { ...inquiryListQuery.parse(req.query), limit: PAGE_SIZE + 1 });
  const page = toPage(rows, ({ lastMessageAt, id }) => `${lastMessageAt}_${id}`);
  const items = page.items.map((inquiry) => toInquiryView(req.context, inquiry, req.user));
  res.json({ ...page, items, openCount: countOpenInquiries(db) });
});

router.post('/inquiries/:inquiryId/close', requireSupportStaff, async (req, res) => {
  const inquiry = await closeInquiry(req.context, req.params.inquiryId);
  res.json(toInquiryView(req.context, inquiry, req.user));
});
