import { leaveFormInput } from '@dangbeon/rules/inputs/requests.js';
import { addDays } from '@dangbeon/rules/time.js';
import { useTranslation } from 'react-i18next';
import { useOwnShifts } from '../../api/schedule';
import { useFormats } from '../../utils/useFormats';
import { useToday } from '../../utils/useNow';
import { formatShiftTimes } from '../schedule/useShiftText';
import { ChipSelect, Notice, useSchemaForm } from '../ui';
import { AllowancePreview } from './AllowanceChanges';
import { DayRequestPage } from './DayRequestPage';
import { ReasonField } from './ReasonField';
import { useFormDay } from './useFormDay';
import { useSubmitRequest } from './useSubmitRequest';

const SUGGESTED_DAY_COUNT = 14;

/** One-tap choices of the days on which the worker has a shift. */
function WorkdayChips({ storeId, value, onChange }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const today = useToday();
  const { data } = useOwnShifts({ from: today, to: addDays(today, SUGGESTED_DAY_COUNT) });
  const shifts = data?.items.filter((shift) => shift.storeId === storeId) ?? [];
  const dates = [...new Set(shifts.map((shift) => shift.date))];
  if (dates.length === 0) return null;
  return (
    <ChipSelect
      scrolls
      label={t('requests.leave.workdays')}
      options={dates.map((date) => ({ value: date, label: formats.day(date) }))}
      value={value}
      onChange={onChange}
    />
  );
}

export function LeaveForm({ prefill, stores }) {
  const { t } = useTranslation();
  const tomorrow = addDays(useToday(), 1);
  const submitRequest = useSubmitRequest();
  const form = useSchemaForm({
    schema: leaveFormInput,
    defaultValues: { storeId: prefill.storeId, date: prefill.date ?? tomorrow, reason: '' },
    onSubmit: ({ storeId, ...payload }) => submitRequest({ type: 'leave', storeId, payload }),
  });
  const day = useFormDay(form);

  return (
    <DayRequestPage form={form} type="leave" stores={stores}>
      <WorkdayChips
        storeId={day.storeId}
        value={day.date}
        onChange={(date) => form.setValue('date', date)}
      />
      <ReasonField form={form} suggestions={['sick', 'school', 'family', 'personal']} />
      {/* Last, so that its loading never moves a control under the user's finger. */}
      {day.shifts?.length > 0 && (
        <Notice
          message={t('requests.leave.cancelsShifts', {
            times: day.shifts.map(formatShiftTimes).join(', '),
          })}
        />
      )}
      {day.date && <AllowancePreview type="leave" storeId={day.storeId} date={day.date} />}
    </DayRequestPage>
  );
}
