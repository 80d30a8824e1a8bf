import { FIRST_PAGE_CURSOR } from '../messenger/channelQueries.js';

export function findUserInquiry(db, userId) {
  return db.get('SELECT * FROM inquiries WHERE userId = ?', userId);
}

export function insertInquiry(db, inquiry) {
  return db.get(
    `INSERT INTO inquiries (id, userId, channelId, status)
     VALUES (:id, :userId, :channelId, 'open') RETURNING *`,
    inquiry,
  );
}

export function updateInquiryStatus(db, inquiryId, status) {
  return db.get('UPDATE inquiries SET status = ? WHERE id = ? RETURNING *', status, inquiryId);
}

/** The most recently active first. An inquiry without messages is left out. */
export function listInquiries(db, { status, cursor = FIRST_PAGE_CURSOR, limit }) {
  return db.all(
    `SELECT * FROM inquiries WHERE status = :status AND (lastMessageAt, id) < (:sortKey, :id)
     ORDER BY lastMessageAt DESC, id DESC LIMIT :limit`,
    { ...cursor, status, limit },
  );
}

export function countOpenInquiries(db) {
  return db.get(
    "SELECT count(*) AS count FROM inquiries WHERE status = 'open' AND lastMessageAt IS NOT NULL",
  ).count;
}
