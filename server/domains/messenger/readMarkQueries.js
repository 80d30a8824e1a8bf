export function findReadMark(db, channelId, userId) {
  return db.get('SELECT * FROM readMarks WHERE channelId = ? AND userId = ?', channelId, userId);
}

export function listReadMarksOfOthers(db, channelId, userId) {
  return db.all(
    'SELECT firstSequence, lastSequence FROM readMarks WHERE channelId = ? AND userId != ?',
    channelId,
    userId,
  );
}

/** Lists the user's channels that have messages beyond the user's read mark. */
export function listChannelIdsBeyondReadMark(db, userId) {
  return db
    .all(
      `SELECT id FROM channels
       LEFT JOIN readMarks ON readMarks.channelId = channels.id AND readMarks.userId = :userId
       WHERE id IN (SELECT channelId FROM channelMembers WHERE userId = :userId)
         AND channels.lastSequence > coalesce(readMarks.lastSequence, 0)`,
      { userId },
    )
    .map((row) => row.id);
}

export function upsertReadMark(db, readMark) {
  db.run(
    `INSERT OR REPLACE INTO readMarks (channelId, userId, firstSequence, lastSequence)
     VALUES (:channelId, :userId, :firstSequence, :lastSequence)`,
    readMark,
  );
}

export function deleteUserReadMarks(db, userId) {
  db.run('DELETE FROM readMarks WHERE userId = ?', userId);
}
