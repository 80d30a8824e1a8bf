import { swapFormInput } from '@dangbeon/rules/inputs/requests.js';
import { getShiftSpan } from '@dangbeon/rules/spans.js';
import { addDays, toKoreanDate } from '@dangbeon/rules/time.js';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSwapCandidates } from '../../api/requests';
import { useOwnShifts } from '../../api/schedule';
import { useNow } from '../../utils/useNow';
import { PersonSelect } from '../schedule/PersonSelect';
import { useShiftText } from '../schedule/useShiftText';
import {
  Button,
  Field,
  FormPage,
  Notice,
  Page,
  QueryView,
  StateMessage,
  useSchemaForm,
} from '../ui';
import { AllowancePreview } from './AllowanceChanges';
import { OptionList } from './OptionList';
import { useSubmitRequest } from './useSubmitRequest';

const LOOKAHEAD_DAYS = 90;

function ColleagueFields({ form, shift, candidates }) {
  const { t } = useTranslation();
  const { formatDayAndTimes, formatLength } = useShiftText();
  const [toId, forShiftId] = useWatch({ control: form.control, name: ['toId', 'forShiftId'] });
  if (candidates.length === 0) return <Notice message={t('requests.swap.noColleagues')} />;

  function selectColleague(workerId) {
    form.setValue('toId', workerId);
    form.setValue('forShiftId', null);
  }

  const people = [...candidates]
    .sort((first, second) => first.isWorking - second.isWorking)
    .map((person) => ({
      ...person,
      detail: t(person.isWorking ? 'requests.swap.working' : 'requests.swap.notWorking'),
    }));
  const exchangeShifts = candidates.find(({ workerId }) => workerId === toId)?.shifts ?? [];
  const exchangeOptions = [
    { value: null, title: t('requests.swap.handOver'), detail: t('requests.swap.handOverDetail') },
    ...exchangeShifts.map((other) => ({
      value: other.id,
      title: formatDayAndTimes(other),
      detail: formatLength(other),
    })),
  ];
  return (
    <>
      <Field
        form={form}
        name="toId"
        label={t('requests.swap.colleague')}
        hint={t('requests.swap.colleagueHint')}
        input={PersonSelect}
        people={people}
        onChange={selectColleague}
      />
      <AllowancePreview
        type="swap"
        storeId={shift.storeId}
        shiftId={shift.id}
        forShiftId={forShiftId}
      />
      {exchangeShifts.length > 0 && (
        <Field
          form={form}
          name="forShiftId"
          label={t('requests.swap.exchange')}
          input={OptionList}
          options={exchangeOptions}
        />
      )}
    </>
  );
}

function SwapTerms({ form, shift }) {
  return (
    <QueryView query={useSwapCandidates(shift.id)} cardCount={1}>
      {({ items }) => <ColleagueFields form={form} shift={shift} candidates={items} />}
    </QueryView>
  );
}

function SwapFields({ shifts, initialShiftId }) {
  const { t } = useTranslation();
  const { formatDayAndTimes, formatLength } = useShiftText();
  const submitRequest = useSubmitRequest();
  const findShift = (shiftId) => shifts.find(({ id }) => id === shiftId);
  const form = useSchemaForm({
    // The selected shift can start, or be cancelled, while the form is open.
    schema: swapFormInput.refine(({ shiftId }) => findShift(shiftId), {
      error: 'requests.validation.shift',
      path: ['shiftId'],
    }),
    defaultValues: { shiftId: initialShiftId ?? null, toId: null, forShiftId: null },
    onSubmit: ({ toId, ...payload }) =>
      submitRequest({ type: 'swap', storeId: findShift(payload.shiftId).storeId, toId, payload }),
  });
  const selectedShift = findShift(useWatch({ control: form.control, name: 'shiftId' }));
  const selectShift = (shiftId) => form.reset({ shiftId, toId: null, forShiftId: null });

  return (
    <FormPage
      form={form}
      title={t('requests.type.swap')}
      overline={selectedShift?.storeName}
      submitLabel={t('requests.form.submit')}
    >
      <Field
        form={form}
        name="shiftId"
        label={t('requests.swap.shift')}
        input={OptionList}
        options={(selectedShift ? [selectedShift] : shifts).map((shift) => ({
          value: shift.id,
          title: formatDayAndTimes(shift),
          detail: `${formatLength(shift)}\n${shift.storeName}`,
        }))}
        onChange={(shiftId) => shiftId !== selectedShift?.id && selectShift(shiftId)}
      />
      {selectedShift && shifts.length > 1 && (
        <Button
          variant="plain"
          label={t('requests.swap.otherShift')}
          onPress={() => selectShift(null)}
        />
      )}
      {selectedShift && <SwapTerms form={form} shift={selectedShift} />}
    </FormPage>
  );
}

export function SwapForm({ prefill }) {
  const { t } = useTranslation();
  const now = useNow();
  const today = toKoreanDate(now);
  const query = useOwnShifts({ from: today, to: addDays(today, LOOKAHEAD_DAYS) });
  const shifts = (query.data?.items ?? []).filter(
    (shift) => getShiftSpan(shift).startAt > now && shift.attendanceId === null,
  );
  if (shifts.length > 0) return <SwapFields shifts={shifts} initialShiftId={prefill.shiftId} />;
  return (
    <Page title={t('requests.type.swap')}>
      <QueryView query={query} fillsPage>
        {() => (
          <StateMessage
            icon="calendar-outline"
            title={t('requests.swap.emptyTitle')}
            message={t('requests.swap.emptyBody')}
          />
        )}
      </QueryView>
    </Page>
  );
}
