import { useTranslation } from 'react-i18next';
import { useFormats } from '../../utils/useFormats';
import { formatShiftTimes, useShiftText } from '../schedule/useShiftText';
import { Column, Inset, Row, Text } from '../ui';
import { useCheckTimesText } from './useCheckTimesText';
import { usePartyNames } from './usePartyNames';

function Fact({ label, value, variant = 'title', grow }) {
  return (
    <Column gap="xxs" grow={grow}>
      <Text variant="caption" color="neutral">
        {label}
      </Text>
      <Text variant={variant}>{value}</Text>
    </Column>
  );
}

function SwapFacts({ request }) {
  const { t } = useTranslation();
  const { formatDayAndTimes } = useShiftText();
  const { sender, recipient } = usePartyNames(request);
  const [shift, forShift] = request.shifts;
  return (
    <>
      <Fact
        label={t('requests.facts.takes', { name: recipient })}
        value={formatDayAndTimes(shift)}
      />
      {forShift && (
        <Fact
          label={t('requests.facts.takes', { name: sender })}
          value={formatDayAndTimes(forShift)}
        />
      )}
    </>
  );
}

function LeaveFacts({ request }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const { date, shifts, status } = request;
  return (
    <Row alignTop>
      <Fact grow label={t('requests.facts.dayOff')} value={formats.day(date)} />
      {shifts.length > 0 && (
        <Fact
          grow
          label={t(`requests.facts.${status === 'pending' ? 'cancels' : 'cancelled'}`)}
          value={shifts.map(formatShiftTimes).join('\n')}
        />
      )}
    </Row>
  );
}

function CorrectionFacts({ request }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const { formatDayAndTimes } = useShiftText();
  const formatCheckTimes = useCheckTimesText();
  const { date, payload, record, status } = request;
  const [shift] = request.shifts;
  const currentBreakMin = (record?.checkIn ? record : shift)?.breakMin ?? 0;
  const changesBreak = payload.breakMin !== null && payload.breakMin !== currentBreakMin;
  return (
    <>
      <Fact
        label={t(shift ? 'requests.facts.shift' : 'requests.facts.unscheduled')}
        value={shift ? formatDayAndTimes(shift) : formats.day(date)}
      />
      <Row alignTop>
        {status === 'pending' && (
          <Fact grow label={t('requests.facts.recorded')} value={formatCheckTimes(record)} />
        )}
        <Fact
          grow
          label={t('requests.facts.requested')}
          value={formatCheckTimes({ ...payload, checkOut: payload.checkOut ?? record?.checkOut })}
        />
      </Row>
      {changesBreak && (
        <Fact
          label={t('schedule.sheet.break')}
          value={t('requests.facts.breakChange', {
            before: currentBreakMin,
            after: payload.breakMin,
          })}
        />
      )}
    </>
  );
}

const FACTS_BY_TYPE = { swap: SwapFacts, leave: LeaveFacts, correction: CorrectionFacts };

/** What a request asks for. */
export function RequestFacts({ request }) {
  const { t } = useTranslation();
  const TypeFacts = FACTS_BY_TYPE[request.type];
  const { reason } = request.payload;
  return (
    <Inset>
      <TypeFacts request={request} />
      {reason ? <Fact variant="body" label={t('requests.form.reason')} value={reason} /> : null}
    </Inset>
  );
}
