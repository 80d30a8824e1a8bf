import { closingInput, reopeningInput } from '@dangbeon/rules/inputs/payroll.js';
import { useTranslation } from 'react-i18next';
import { useClosePeriod, useReopenPeriod } from '../../api/payroll';
import { NetRow } from '../pay/PayRows';
import { DateInput, Field, FormSheet, Inset, Text, useSchemaForm, useToast } from '../ui';

export function ClosePeriodSheet({ payroll, onClose }) {
  const { t } = useTranslation();
  const showToast = useToast();
  const closePeriod = useClosePeriod(payroll.storeId);
  const form = useSchemaForm({
    schema: closingInput,
    defaultValues: { date: payroll.from, payDate: payroll.payDate },
    async onSubmit(values) {
      await closePeriod(values);
      showToast(t('payroll.closing.done'));
      onClose();
    },
  });
  return (
    <FormSheet
      form={form}
      title={t('payroll.closing.title', payroll)}
      submitLabel={t('payroll.closing.confirm')}
      onClose={onClose}
    >
      <Inset>
        <NetRow
          title={t('payroll.closing.payslipCount', { count: payroll.payslipCount })}
          amount={payroll.total.net}
        />
      </Inset>
      <Text color="neutral">{t('payroll.closing.body')}</Text>
      <Field
        form={form}
        name="payDate"
        label={t('payroll.fields.payDate')}
        hint={t('payroll.closing.payDateHint')}
        input={DateInput}
      />
    </FormSheet>
  );
}

export function ReopenPeriodSheet({ payroll, onClose }) {
  const { t } = useTranslation();
  const showToast = useToast();
  const reopenPeriod = useReopenPeriod(payroll.storeId);
  const form = useSchemaForm({
    schema: reopeningInput,
    defaultValues: { date: payroll.from, reason: '' },
    async onSubmit(values) {
      await reopenPeriod(values);
      showToast(t('payroll.reopening.done'));
      onClose();
    },
  });
  return (
    <FormSheet
      form={form}
      title={t('payroll.reopening.title')}
      submitLabel={t('payroll.reopening.action')}
      onClose={onClose}
    >
      <Text color="neutral">{t('payroll.reopening.body')}</Text>
      <Field
        form={form}
        name="reason"
        label={t('payroll.fields.reason')}
        hint={t('payroll.reopening.reasonHint')}
        multiline
      />
    </FormSheet>
  );
}
