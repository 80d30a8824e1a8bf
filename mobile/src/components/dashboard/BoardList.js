import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { InviteStaffButton } from '../hiring/InviteStaffButton';
import { Button, Column, QueryList, Section, StateMessage } from '../ui';
import { BoardRow } from './BoardRow';

/** A large staff starts collapsed, so that the list's footer stays within reach. */
const COLLAPSED_ROW_COUNT = 8;

const STATUS_ORDER = ['late', 'working', 'absent', 'notYet', 'left', 'off'];

/** Those who need the owner's attention come first. Equal rows keep the server's order by name. */
function compareItems(first, second) {
  return (
    Number(second.overdue) - Number(first.overdue) ||
    STATUS_ORDER.indexOf(first.status) - STATUS_ORDER.indexOf(second.status) ||
    getShiftStartAt(first) - getShiftStartAt(second)
  );
}

function getShiftStartAt({ shift }) {
  return shift ? Date.parse(shift.startAt) : 0;
}

function NoStaffYet({ storeId }) {
  const { t } = useTranslation();
  return (
    <StateMessage
      icon="people-outline"
      title={t('attendance.board.emptyTitle')}
      message={t('attendance.board.emptyBody')}
    >
      <InviteStaffButton storeId={storeId} />
    </StateMessage>
  );
}

/** `query` is the result of `useBoard`. Other props go to QueryList. */
export function BoardList({ storeId, query, footer, ...props }) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const items = [...(query.data?.items ?? [])].sort(compareItems);
  const firstOffItem = items.find((item) => item.status === 'off');

  function renderRow(item) {
    const row = <BoardRow item={item} />;
    return item === firstOffItem ? (
      <Section title={t('attendance.board.offTitle')}>{row}</Section>
    ) : (
      row
    );
  }

  return (
    <QueryList
      query={query}
      items={isExpanded ? items : items.slice(0, COLLAPSED_ROW_COUNT)}
      getKey={(item) => item.membershipId}
      renderItem={renderRow}
      empty={<NoStaffYet storeId={storeId} />}
      footer={
        <Column>
          {items.length > COLLAPSED_ROW_COUNT && (
            <Button
              variant="tinted"
              icon={isExpanded ? 'chevron-up' : 'chevron-down'}
              label={
                isExpanded
                  ? t('attendance.board.showFewer')
                  : t('attendance.board.showAll', { count: items.length })
              }
              onPress={() => setIsExpanded(!isExpanded)}
            />
          )}
          {footer}
        </Column>
      }
      {...props}
    />
  );
}
