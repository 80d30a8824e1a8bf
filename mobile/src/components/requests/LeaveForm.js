import { leaveFormInput } from '@dangbeon/rules/inputs/requests.js';
import { addDays } from '@dangbeon/rules/time.js';
import { useTranslation } from 'react-i18next';
import { useOwnShifts } from '../../api/schedule';
import { useFormats } from '../../utils/useFormats';
import { useToday } from '../../utils/useNow';
import { formatShiftTimes } from '../schedule/useShiftText';
import { ChipSelect, DateInput, Field, FormPage, useSchemaForm } from '../ui';
import { AllowancePreview } from './AllowanceChanges';
import { ReasonField } from './ReasonField';
import { StoreField } from './StoreField';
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
  const dateHint =
    day.shifts &&
    t(day.shifts.length > 0 ? 'requests.leave.cancelsShifts' : 'requests.leave.noShifts', {
      date: day.date,
      times: day.shifts.map(formatShiftTimes).join(', '),
    });

  return (
    <FormPage
      form={form}
      title={t('requests.type.leave')}
      overline={stores.find(({ id }) => id === day.storeId)?.name}
      submitLabel={t('requests.form.submit')}
    >
      <StoreField form={form} stores={stores} />
      <Field
        form={form}
        name="date"
        label={t('requests.form.date')}
        hint={dateHint}
        input={DateInput}
      />
      <WorkdayChips
        storeId={day.storeId}
        value={day.date}
        onChange={(date) => form.setValue('date', date)}
      />
      {day.date && <AllowancePreview type="leave" storeId={day.storeId} date={day.date} />}
      <ReasonField form={form} suggestions={['sick', 'school', 'family', 'personal']} />
    </FormPage>
  );
}
