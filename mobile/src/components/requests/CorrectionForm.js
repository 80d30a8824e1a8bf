import {
  getCorrectionDefaults,
  listCorrectionSubjects,
  resolveCorrectionInstants,
  selectInitialSubject,
  UNRECORDED_SUBJECT,
} from '@dangbeon/rules/corrections.js';
import { correctionFormInput } from '@dangbeon/rules/inputs/requests.js';
import { countSpanMinutes } from '@dangbeon/rules/spans.js';
import { toIsoInstant, toKoreanDate } from '@dangbeon/rules/time.js';
import { useEffect, useEffectEvent, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDayRecords } from '../../api/attendance';
import { useNow } from '../../utils/useNow';
import { BreakField } from '../schedule/BreakField';
import { formatShiftTimes } from '../schedule/useShiftText';
import { Field, Row, TimeInput, useSchemaForm } from '../ui';
import { AllowanceChanges, AllowancePreview } from './AllowanceChanges';
import { DayRequestPage } from './DayRequestPage';
import { OptionList } from './OptionList';
import { ReasonField } from './ReasonField';
import { useCheckTimesText } from './useCheckTimesText';
import { useFormDay } from './useFormDay';
import { useSubmitRequest } from './useSubmitRequest';

const timesInput = correctionFormInput.pick({ date: true, checkIn: true, checkOut: true });

/** Its hint is the length that the typed times give, which exposes swapped or mistyped times. */
function CheckOutField({ form, subject }) {
  const { t } = useTranslation();
  const times = timesInput.safeParse(useWatch({ control: form.control })).data;
  const { checkIn, checkOut } = times ? resolveCorrectionInstants(subject, times) : {};
  const emptyHintKey = subject.record?.checkOut ? 'keepsCheckOut' : 'checkOutHint';
  const hint = checkOut
    ? t('requests.correction.length', {
        minutes: countSpanMinutes({ startAt: checkIn, endAt: checkOut }),
      })
    : t(`requests.correction.${emptyHintKey}`);
  return (
    <Field
      grow
      form={form}
      name="checkOut"
      label={t('requests.correction.checkOut')}
      hint={hint}
      input={TimeInput}
    />
  );
}

function SubjectSelect({ subjects, value, onChange }) {
  const { t } = useTranslation();
  const formatCheckTimes = useCheckTimesText();
  const options = subjects.map(({ key, shift, record }) => ({
    value: key,
    title: shift
      ? t('requests.correction.shift', { times: formatShiftTimes(shift) })
      : t('requests.facts.unscheduled'),
    detail: record?.checkIn
      ? t('requests.correction.recorded', { times: formatCheckTimes(record) })
      : t('requests.correction.unrecorded'),
  }));
  return (
    <OptionList
      label={t('requests.correction.subject')}
      options={options}
      value={value}
      onChange={onChange}
    />
  );
}

/** Loads the day's work, and fills the form's times whenever the selected subject changes. */
function useCorrectionSubject(form, day, prefill) {
  const now = useNow();
  const [selectedKey, setSelectedKey] = useState(null);
  const records = useDayRecords(day.storeId, day.date ?? toKoreanDate(now)).data?.items;
  const subjects = day.shifts && records ? listCorrectionSubjects(day.shifts, records) : [];
  const dayPrefill = day.date === prefill.date && day.storeId === prefill.storeId ? prefill : {};
  const initialSubject = subjects.length > 0 ? selectInitialSubject(subjects, dayPrefill) : null;
  const subject = subjects.find(({ key }) => key === selectedKey) ?? initialSubject;

  const fillTimes = useEffectEvent(() => {
    const times = getCorrectionDefaults(subject, dayPrefill, now);
    form.reset({ ...form.getValues(), ...times }, { keepDirty: true, keepDirtyValues: true });
  });
  const subjectKey = subject?.key;
  useEffect(() => {
    if (subjectKey) fillTimes();
  }, [subjectKey]);

  return { subjects, subject, setSelectedKey };
}

export function CorrectionForm({ prefill, stores }) {
  const { t } = useTranslation();
  const now = useNow();
  const submitRequest = useSubmitRequest();
  const form = useSchemaForm({
    schema: correctionFormInput,
    defaultValues: {
      storeId: prefill.storeId,
      date: prefill.date ?? toKoreanDate(now),
      reason: '',
      ...getCorrectionDefaults(UNRECORDED_SUBJECT, prefill, now),
    },
    onSubmit: submitCorrection,
  });
  const day = useFormDay(form);
  const { subjects, subject, setSelectedKey } = useCorrectionSubject(form, day, prefill);

  function submitCorrection({ storeId, breakMin, reason, ...times }) {
    // If the day did not load, the server finds the shift by the times.
    const { checkIn, checkOut } = resolveCorrectionInstants(subject ?? UNRECORDED_SUBJECT, times);
    const payload = {
      shiftId: subject?.shift?.id,
      attendanceId: subject?.record?.id,
      checkIn: toIsoInstant(checkIn),
      checkOut: toIsoInstant(checkOut),
      breakMin,
      reason,
    };
    return submitRequest({ type: 'correction', storeId, payload });
  }

  return (
    <DayRequestPage form={form} type="correction" stores={stores}>
      {subject && (
        <SubjectSelect subjects={subjects} value={subject.key} onChange={setSelectedKey} />
      )}
      <Row alignTop>
        <Field
          grow
          form={form}
          name="checkIn"
          label={t('requests.correction.checkIn')}
          input={TimeInput}
        />
        <CheckOutField form={form} subject={subject ?? UNRECORDED_SUBJECT} />
      </Row>
      <BreakField form={form} />
      <ReasonField form={form} suggestions={['forgot', 'checkFailed', 'stayedLonger']} />
      {subject?.shift && (
        <AllowancePreview type="correction" storeId={day.storeId} shiftId={subject.shift.id} />
      )}
      {subject && !subject.shift && <AllowanceChanges changes={[]} />}
    </DayRequestPage>
  );
}
