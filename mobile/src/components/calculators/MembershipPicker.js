import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { filterByName } from '../../utils/filterByName';
import { Button, FieldFrame, ListRow, NameSearch, RowGroup, Sheet } from '../ui';
import { useConfirmedChange } from './useConfirmedChange';

const PAGE_SIZE = 20;

/** @typedef {{ id: string, name: string, startDate: string, endDate: string | null }} MembershipOption */

/** A null `membership` stands for typing every figure by hand. */
function MembershipRow({ membership, onPress }) {
  const { t } = useTranslation();
  if (!membership) {
    return (
      <ListRow
        icon="create"
        tone="neutral"
        title={t('calculators.source.manual')}
        detail={t('calculators.source.manualDetail')}
        onPress={onPress}
      />
    );
  }
  const { name, startDate, endDate } = membership;
  const detail = t(`calculators.source.${endDate ? 'ended' : 'since'}`, { startDate, endDate });
  return <ListRow icon="document-text" title={name} detail={detail} onPress={onPress} />;
}

function MembershipSheet({ memberships, value, onLoadMore, onSelect, onClose }) {
  const { t } = useTranslation();
  const { requestChange, discardSheet } = useConfirmedChange(value, onSelect);
  const [searchText, setSearchText] = useState('');
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const matches = filterByName(memberships, searchText);
  const hasHiddenMatches = matches.length > visibleCount;

  async function showMore() {
    if (!hasHiddenMatches) await onLoadMore();
    setVisibleCount(visibleCount + PAGE_SIZE);
  }

  return (
    <Sheet title={t('calculators.source.label')} onClose={onClose}>
      <NameSearch personCount={memberships.length} value={searchText} onChange={setSearchText} />
      <RowGroup>
        <MembershipRow membership={null} onPress={() => requestChange(null)} />
        {matches.slice(0, visibleCount).map((membership) => (
          <MembershipRow
            key={membership.id}
            membership={membership}
            onPress={() => requestChange(membership.id)}
          />
        ))}
      </RowGroup>
      {(hasHiddenMatches || onLoadMore) && (
        <Button variant="plain" label={t('calculators.source.more')} onPress={showMore} />
      )}
      {discardSheet}
    </Sheet>
  );
}

/**
 * Chooses whose records fill in the calculator. `value` is a membership id, or null for none.
 * @param {{ memberships: MembershipOption[], onLoadMore?: () => Promise<unknown> }} props
 */
export function MembershipPicker({ memberships, value, onChange, onLoadMore }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  function selectMembership(membershipId) {
    setIsOpen(false);
    onChange(membershipId);
  }

  return (
    <FieldFrame label={t('calculators.source.label')}>
      <RowGroup>
        <MembershipRow
          membership={memberships.find(({ id }) => id === value)}
          onPress={() => setIsOpen(true)}
        />
      </RowGroup>
      {isOpen && (
        <MembershipSheet
          memberships={memberships}
          value={value}
          onLoadMore={onLoadMore}
          onSelect={selectMembership}
          onClose={() => setIsOpen(false)}
        />
      )}
    </FieldFrame>
  );
}
