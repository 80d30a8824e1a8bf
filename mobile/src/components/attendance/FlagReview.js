import { useTranslation } from 'react-i18next';
import { useReviewRecord } from '../../api/attendance';
import { Button, Column, Inset, Text, useToast } from '../ui';

function ReviewButtons({ record }) {
  const { t } = useTranslation();
  const showToast = useToast();
  const reviewRecord = useReviewRecord(record);
  const { checkIn, checkOut, shiftEndAt } = record;
  // ISO instants in UTC sort as text.
  const endsAfterShift =
    Boolean(shiftEndAt && checkOut) && checkIn < shiftEndAt && shiftEndAt < checkOut;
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
          label={t('attendance.review.scheduledEnd', { shiftEndAt })}
          onPress={() => submitReview('scheduledEnd')}
        />
      )}
      <Button
        variant={suggestsScheduledEnd ? 'tinted' : 'primary'}
        label={t('attendance.review.keep')}
        onPress={() => submitReview('keep')}
      />
    </Column>
  );
}

/** Explains each flag of `record`, and with `canReview` offers the one-tap resolutions. */
export function FlagReview({ record, canReview }) {
  const { t } = useTranslation();
  return (
    <>
      <Inset>
        {record.flags.map((flag) => (
          <Text key={flag} color="neutral">
            {t(`attendance.flags.${flag}.detail`)}
          </Text>
        ))}
      </Inset>
      {/* The key keeps a recycled list row from inheriting another record's pending state. */}
      {canReview && <ReviewButtons key={record.id} record={record} />}
    </>
  );
}
