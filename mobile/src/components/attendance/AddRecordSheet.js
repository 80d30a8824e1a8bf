import { recordFormInput, toRecordRequest } from '@dangbeon/rules/inputs/attendance.js';
import { useTranslation } from 'react-i18next';
import { useAddRecord } from '../../api/attendance';
import { Field, FormSheet, useSchemaForm } from '../ui';
import { RecordFields } from './RecordFields';
import { WorkerSelect } from './WorkerSelect';

/** @param {{ onAdded: (record: object) => void }} props */
export function AddRecordSheet({ storeId, date, onAdded, onClose }) {
  const { t } = useTranslation();
  const addRecord = useAddRecord(storeId);
  const form = useSchemaForm({
    schema: recordFormInput,
    defaultValues: { workerId: null, date, checkIn: '', checkOut: '', breakMin: '', reason: '' },
    async onSubmit(values) {
      onAdded(await addRecord(toRecordRequest(values)));
    },
  });
  return (
    <FormSheet
      form={form}
      title={t('attendance.records.add')}
      submitLabel={t('common.save')}
      onClose={onClose}
    >
      <Field
        form={form}
        name="workerId"
        label={t('attendance.fields.worker')}
        input={WorkerSelect}
        storeId={storeId}
      />
      <RecordFields form={form} breakHint={t('attendance.fields.breakHint')} />
    </FormSheet>
  );
}
