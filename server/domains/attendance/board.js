import { buildBoard } from '@dangbeon/rules/board.js';
import { addDays, toInstant, toKoreanDate } from '@dangbeon/rules/time.js';
import {
  countWaitingWork,
  listBoardMembers,
  listBoardRecords,
  listBoardShifts,
} from './boardQueries.js';

/** Returns the store's board and waiting work. The dashboard and Owner Home both show this result. */
export function getBoard({ db, clock }, store) {
  const now = clock.now();
  const today = toKoreanDate(now);
  const yesterday = addDays(today, -1);
  const members = listBoardMembers(db, store.id, toInstant(yesterday));
  const [from] = [yesterday, ...members.flatMap((member) => member.openRecordDate ?? [])].sort();

  const staff = new Map(members.map((member) => [member.id, { member, shifts: [], records: [] }]));
  for (const shift of listBoardShifts(db, store.id, from, addDays(today, 1))) {
    staff.get(shift.membershipId)?.shifts.push(shift);
  }
  for (const record of listBoardRecords(db, store.id, from)) {
    staff.get(record.membershipId)?.records.push(record);
  }

  const board = buildBoard([...staff.values()], now);
  const rows = board.rows.filter((row) => row.member.status === 'active' || row.status !== 'off');
  return { ...board, rows, now, waiting: countWaitingWork(db, store) };
}
