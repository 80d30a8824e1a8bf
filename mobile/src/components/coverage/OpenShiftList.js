import { sumShiftMinutes } from '@dangbeon/rules/shiftWarnings.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useClaimShift, useOpenShifts } from '../../api/coverage';
import { useFormats } from '../../utils/useFormats';
import { formatShiftTimes } from '../schedule/useShiftText';
import {
  Button,
  Column,
  ConfirmSheet,
  Inset,
  Notice,
  Pill,
  Row,
  RowGroup,
  Section,
  Text,
  useToast,
} from '../ui';
import { AvailabilityLink } from './AvailabilityLink';

const COLLAPSED_COUNT = 3;

function hasBegun(shift) {
  return shift.hours.start !== shift.start;
}

function OpenShiftDetails({ shift }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const { hours, storeName } = shift;
  return (
    <Column gap="xxs">
      <Text variant="pill" color="action">
        {formats.day(hours.date)}
      </Text>
      <Text variant="header">{formatShiftTimes(hours)}</Text>
      <Text variant="caption" color="neutral">
        {t('coverage.open.paidTime', { storeName, minutes: sumShiftMinutes([hours]) })}
      </Text>
    </Column>
  );
}

function OpenShiftStatus({ shift }) {
  const { t } = useTranslation();
  if (shift.obstacle) return <Pill label={t(`coverage.errors.${shift.obstacle}`)} />;
  if (hasBegun(shift)) return <Pill tone="bad" icon="flash" label={t('coverage.open.started')} />;
  if (shift.isAvailable) return null;
  return <Pill tone="warning" label={t('coverage.open.outsideAvailability')} />;
}

function OpenShiftRow({ shift, onClaim }) {
  const { t } = useTranslation();
  return (
    <Row>
      <Column grow gap="xs">
        <OpenShiftDetails shift={shift} />
        <Row>
          <OpenShiftStatus shift={shift} />
        </Row>
      </Column>
      {!shift.obstacle && (
        <Button
          label={t('coverage.open.claim')}
          aria-label={t('coverage.open.claimLabel', shift.hours)}
          onPress={onClaim}
        />
      )}
    </Row>
  );
}

function ClaimSheet({ shift, onClose }) {
  const { t } = useTranslation();
  const showToast = useToast();
  const claimShift = useClaimShift();

  async function claimAndReport() {
    await claimShift(shift.id);
    showToast(t('coverage.open.claimed'));
  }

  return (
    <ConfirmSheet
      title={t('coverage.open.confirmTitle')}
      message={t('coverage.open.confirmBody')}
      confirmLabel={t('coverage.open.confirm')}
      onConfirm={claimAndReport}
      onClose={onClose}
    >
      <Inset>
        <OpenShiftDetails shift={shift} />
      </Inset>
      {hasBegun(shift) && <Notice message={t('coverage.open.startedBody', shift.hours)} />}
    </ConfirmSheet>
  );
}

/** The open shifts of the worker's stores, claimable ones first, and the link to their availability. */
export function OpenShiftList() {
  const { t } = useTranslation();
  const query = useOpenShifts();
  const [isExpanded, setIsExpanded] = useState(false);
  const [selectedShift, setSelectedShift] = useState(null);
  const items = query.data?.items ?? [];
  const shifts = [
    ...items.filter((shift) => !shift.obstacle),
    ...items.filter((shift) => shift.obstacle),
  ];
  const visibleShifts = isExpanded ? shifts : shifts.slice(0, COLLAPSED_COUNT);
  const hasMore = visibleShifts.length < shifts.length || query.hasNextPage;

  return (
    <>
      {shifts.length > 0 && (
        <Section title={t('coverage.open.title')}>
          <RowGroup>
            {visibleShifts.map((shift) => (
              <OpenShiftRow key={shift.id} shift={shift} onClaim={() => setSelectedShift(shift)} />
            ))}
            {hasMore && (
              <Button
                variant="plain"
                label={t('coverage.open.showMore')}
                onPress={isExpanded ? query.fetchNextPage : () => setIsExpanded(true)}
              />
            )}
          </RowGroup>
        </Section>
      )}
      <AvailabilityLink />
      {selectedShift && <ClaimSheet shift={selectedShift} onClose={() => setSelectedShift(null)} />}
    </>
  );
}
