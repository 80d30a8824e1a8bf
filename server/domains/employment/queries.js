/** Lists the active memberships whose last day is before `today`. */
export function listExpiredMemberships(db, today) {
  return db.all("SELECT * FROM memberships WHERE status = 'active' AND endDate < ?", today);
}
