import { getWindowOpenAt, isLate } from '@dangbeon/rules/attendance.js';
import { getDutyStartAt } from '@dangbeon/rules/duty.js';
import { toKoreanDate } from '@dangbeon/rules/time.js';
import { useLinkTo } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { usePendingCorrection } from '../../api/requests';
import { useFormats } from '../../utils/useFormats';
import { PendingCorrectionNotice } from '../requests/PendingCorrectionNotice';
import { Button, Card, Column, Inset, Notice, Pill, Row, Text } from '../ui';
import { getCorrectionLink } from './correctionLink';

const STATUS_TONES = {
  upcoming: 'neutral',
  due: 'neutral',
  working: 'good',
  late: 'warning',
  left: 'action',
  autoClosed: 'warning',
  absent: 'bad',
};

function CheckTime({ kind, instant }) {
  const { t } = useTranslation();
  const formats = useFormats();
  return (
    <Column accessible gap="xxs" grow>
      <Text variant="label" color="neutral" centered>
        {t(`checks.kind.${kind}`)}
      </Text>
      <Text variant="figure" color={instant ? 'text' : 'neutral'} centered>
        {instant ? formats.time(instant) : '--:--'}
      </Text>
    </Column>
  );
}

function DutyAction({ duty, onCheck }) {
  const { t } = useTranslation();
  const { status, nextKind, shifts } = duty;
  // After an automatic check-out the worker has usually left, so a correction is the main action.
  if (status === 'autoClosed' && nextKind === 'out')
    return <Button variant="secondary" label={t('checks.action.out')} onPress={onCheck} />;
  if (nextKind === 'out')
    return (
      <Button
        large
        variant="danger"
        icon="log-out-outline"
        label={t('checks.action.out')}
        onPress={onCheck}
      />
    );
  if (status === 'due')
    return <Button large icon="log-in-outline" label={t('checks.action.in')} onPress={onCheck} />;
  if (nextKind === 'in')
    return <Button variant="tinted" label={t('checks.action.resume')} onPress={onCheck} />;
  if (status === 'upcoming')
    return <Notice message={t('checks.opensAt', { opensAt: getWindowOpenAt(shifts[0]) })} />;
  return null;
}

function DutyCorrection({ duty: { store, shifts, record, status } }) {
  const { t } = useTranslation();
  const linkTo = useLinkTo();
  const subject = { storeId: store.id, shiftId: shifts[0]?.id, attendanceId: record?.id };
  const pendingCorrection = usePendingCorrection(subject);
  if (pendingCorrection) return <PendingCorrectionNotice request={pendingCorrection} />;
  if (status !== 'autoClosed' && status !== 'absent') return null;
  return (
    <>
      {status === 'autoClosed' && <Notice tone="warning" message={t('checks.autoClosedHint')} />}
      <Button
        label={t('checks.requestCorrection')}
        onPress={() => linkTo(getCorrectionLink(subject))}
      />
    </>
  );
}

/** One of today's shifts, with its check times and its next action. */
export function DutyCard({ duty, onCheck }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const { store, shifts, record, status } = duty;
  const [shift] = shifts;
  const shownStatus =
    status === 'working' && isLate(shift?.startAt ?? null, record.checkIn) ? 'late' : status;

  return (
    <Card>
      <Row spread>
        <Column gap="xxs" grow>
          <Text variant="label" color="action" numberOfLines={1}>
            {store.name}
          </Text>
          <Text variant="header">
            {shift ? `${shift.start}–${shifts.at(-1).end}` : t('checks.unscheduled.title')}
          </Text>
          <Text variant="caption" color="secondary">
            {formats.day(toKoreanDate(getDutyStartAt(duty)))}
          </Text>
        </Column>
        <Pill tone={STATUS_TONES[shownStatus]} label={t(`checks.status.${shownStatus}`)} />
      </Row>
      <Inset>
        <Row>
          <CheckTime kind="in" instant={record?.checkIn} />
          <CheckTime kind="out" instant={record?.checkOut} />
        </Row>
      </Inset>
      <DutyCorrection duty={duty} />
      <DutyAction duty={duty} onCheck={onCheck} />
    </Card>
  );
}
