import { recordFormInput } from '@dangbeon/rules/inputs/attendance.js';
import { countSpanMinutes, getShiftSpan } from '@dangbeon/rules/spans.js';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { BreakField } from '../schedule/BreakField';
import { ChipSelect, DateInput, Field, Notice, Row, TimeInput } from '../ui';

const SUGGESTED_REASONS = ['forgotCheckIn', 'forgotCheckOut', 'differentBreak'];

const timesInput = recordFormInput.pick({ date: true, checkIn: true, checkOut: true });

/** Shows the length that the typed times give, so a swapped or mistyped time is noticed. */
function DurationPreview({ form, isClosed }) {
  const { t } = useTranslation();
  const { data: times } = timesInput.safeParse(useWatch({ control: form.control }));
  if (!times) return null;
  const { date, checkIn: start, checkOut: end } = times;
  if (!end) return isClosed ? null : <Notice message={t('attendance.record.previewOpen')} />;
  const minutes = countSpanMinutes(getShiftSpan({ date, start, end }));
  const messageKey = end < start ? 'attendance.record.previewNextDay' : 'attendance.record.preview';
  return <Notice message={t(messageKey, { minutes })} />;
}

function ReasonSuggestions({ form }) {
  const { t } = useTranslation();
  const reasons = SUGGESTED_REASONS.map((name) => t(`attendance.reasons.${name}`));
  return (
    <ChipSelect
      scrolls
      label={t('attendance.fields.reason')}
      options={reasons.map((reason) => ({ value: reason, label: reason }))}
      value={useWatch({ control: form.control, name: 'reason' })}
      onChange={(reason) => form.setValue('reason', reason)}
    />
  );
}

/** The fields of `recordFormInput`, except the worker. */
export function RecordFields({ form, breakHint, isClosed }) {
  const { t } = useTranslation();
  return (
    <>
      <Field form={form} name="date" label={t('attendance.fields.date')} input={DateInput} />
      <Row alignTop>
        <Field
          grow
          form={form}
          name="checkIn"
          label={t('attendance.fields.checkIn')}
          input={TimeInput}
        />
        <Field
          grow
          form={form}
          name="checkOut"
          label={t('attendance.fields.checkOut')}
          input={TimeInput}
        />
      </Row>
      <DurationPreview form={form} isClosed={isClosed} />
      <BreakField form={form} hint={breakHint} />
      <ReasonField form={form} />
      <ReasonSuggestions form={form} />
    </>
  );
}

export function ReasonField({ form }) {
  const { t } = useTranslation();
  return (
    <Field
      form={form}
      name="reason"
      label={t('attendance.fields.reason')}
      hint={t('attendance.fields.reasonHint')}
      icon="chatbox-outline"
    />
  );
}
