import { MINUTE_MS } from '@dangbeon/rules/time.js';
import { useLinkTo } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useReviewRecord } from '../../api/attendance';
import { Button, Column, Notice, useToast } from '../ui';

/** Seconds are not paid, so a check-out within the shift's last minute does not exceed it. */
function exceedsShiftEnd({ checkIn, checkOut, shiftEndAt }) {
  if (!shiftEndAt || !checkOut) return false;
  const endAt = Date.parse(shiftEndAt);
  return Date.parse(checkIn) < endAt && Date.parse(checkOut) >= endAt + MINUTE_MS;
}

function ReviewButtons({ record }) {
  const { t } = useTranslation();
  const linkTo = useLinkTo();
  const showToast = useToast();
  const reviewRecord = useReviewRecord(record);
  const endsAfterShift = exceedsShiftEnd(record);
  // A check-out that the worker really made is paid time, so keeping it is the default.
  const suggestsScheduledEnd = endsAfterShift && record.outMethod === null;

  async function submitReview(resolution) {
    const reason = t(`attendance.review.reason.${resolution}`);
    await reviewRecord({ resolution, reason });
    showToast(reason);
  }

  return (
    <Column gap="sm">
      {endsAfterShift && (
        <Button
          variant={suggestsScheduledEnd ? 'primary' : 'tinted'}
          label={t('attendance.review.scheduledEnd', { shiftEndAt: record.shiftEndAt })}
          onPress={() => submitReview('scheduledEnd')}
        />
      )}
      <Button
        variant={suggestsScheduledEnd ? 'tinted' : 'primary'}
        label={t('attendance.review.keep')}
        onPress={() => submitReview('keep')}
      />
      {record.flags.includes('periodClosed') && (
        <Button
          variant="plain"
          label={t('attendance.review.openPayroll')}
          onPress={() => linkTo(`/stores/${record.storeId}/payroll?date=${record.date}`)}
        />
      )}
    </Column>
  );
}

/** Explains each flag of `record`, and with `canReview` offers the one-tap resolutions. */
export function FlagReview({ record, canReview }) {
  const { t } = useTranslation();
  return (
    <>
      {record.flags.map((flag) => (
        <Notice key={flag} tone="warning" message={t(`attendance.flags.${flag}.detail`)} />
      ))}
      {/* The key keeps a recycled list row from inheriting another record's pending state. */}
      {canReview && <ReviewButtons key={record.id} record={record} />}
    </>
  );
}
