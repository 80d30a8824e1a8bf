import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCover, useOfferCover, useWithdrawCover } from '../../api/coverage';
import { Button, ListRow, Notice, QueryView, Sheet, Text, useToast } from '../ui';
import { useCoverageText } from './useCoverageText';

const MAX_LISTED_NAMES = 8;

function FreeStaff({ staff }) {
  const { t } = useTranslation();
  const { formatNames } = useCoverageText();
  if (staff.length === 0) return <Notice tone="warning" message={t('coverage.cover.nobodyFree')} />;
  const names = staff.slice(0, MAX_LISTED_NAMES).map((member) => member.name);
  return (
    <ListRow
      icon="people"
      tone="good"
      title={t('coverage.cover.freeStaff', { count: staff.length })}
      detail={formatNames(names, staff.length)}
    />
  );
}

function CoveredNotice({ offer }) {
  const { t } = useTranslation();
  const params = { name: offer.workerName, start: offer.start };
  return <Notice tone="good" message={t('coverage.cover.coveredBy', params)} />;
}

function CoverDetails({ cover }) {
  const { t } = useTranslation();
  return (
    <>
      <ListRow
        icon="time"
        title={t('coverage.hours', cover.shift)}
        detail={t('coverage.cover.body')}
      />
      <FreeStaff staff={cover.freeStaff} />
      {cover.shift.status === 'published' && (
        <Text variant="caption" color="secondary">
          {t('coverage.cover.noShowBody')}
        </Text>
      )}
    </>
  );
}

function CoverSheet({ shiftId, title, onClose }) {
  const { t } = useTranslation();
  const showToast = useToast();
  const query = useCover(shiftId);
  const offerCover = useOfferCover(shiftId);
  const withdrawCover = useWithdrawCover(shiftId);
  const isOffered = Boolean(query.data?.offer);

  async function toggleOffer() {
    await (isOffered ? withdrawCover() : offerCover());
    onClose();
    showToast(t(isOffered ? 'coverage.cover.withdrawn' : 'coverage.cover.offered'));
  }

  const footer = (
    <Button
      variant={isOffered ? 'dangerTinted' : 'primary'}
      label={t(isOffered ? 'coverage.cover.withdraw' : 'coverage.cover.offer')}
      onPress={toggleOffer}
    />
  );
  return (
    <Sheet title={title} footer={query.data && footer} onClose={onClose}>
      <QueryView query={query} cardCount={1}>
        {(cover) => <CoverDetails cover={cover} />}
      </QueryView>
    </Sheet>
  );
}

/**
 * For a shift that is overdue or that leave cancelled. It then shows how the offer stands, and renders
 * nothing once it is too late for cover.
 */
export function FindCoverButton({ shiftId }) {
  const { t } = useTranslation();
  const cover = useCover(shiftId).data;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const offer = cover?.offer;
  if (offer?.workerId) return <CoveredNotice offer={offer} />;
  if (cover && !cover.isNeeded) return null;
  const label = t(offer ? 'coverage.cover.waiting' : 'coverage.cover.find');
  return (
    <>
      <Button
        variant={offer ? 'secondary' : 'tinted'}
        icon={offer ? 'hourglass-outline' : 'megaphone-outline'}
        label={label}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <CoverSheet shiftId={shiftId} title={label} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}
