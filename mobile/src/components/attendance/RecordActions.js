import { recordFormInput, toRecordRequest, voidInput } from '@dangbeon/rules/inputs/attendance.js';
import { toKoreanDate, toKoreanTime } from '@dangbeon/rules/time.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useEditRecord, useVoidRecord } from '../../api/attendance';
import { Button, FormSheet, Row, Text, useSchemaForm } from '../ui';
import { ReasonField, RecordFields } from './RecordFields';

function toTimeText(isoInstant) {
  return isoInstant ? toKoreanTime(Date.parse(isoInstant)) : '';
}

/** A record without hours starts from its shift's times. */
function getDefaultValues(record) {
  const hasHours = record.checkIn !== null;
  const checkIn = hasHours ? record.checkIn : record.shiftStartAt;
  return {
    workerId: record.workerId,
    date: checkIn ? toKoreanDate(Date.parse(checkIn)) : record.date,
    checkIn: toTimeText(checkIn),
    checkOut: toTimeText(hasHours ? record.checkOut : record.shiftEndAt),
    breakMin: String(record.breakMin),
    reason: '',
  };
}

function EditRecordSheet({ record, onClose }) {
  const { t } = useTranslation();
  const editRecord = useEditRecord(record);
  // Untouched fields are compared with what the form showed, so they cannot undo a check that
  // arrives while the sheet is open.
  const [initialRecord] = useState(record);
  const form = useSchemaForm({
    schema: recordFormInput,
    defaultValues: getDefaultValues(initialRecord),
    async onSubmit(values) {
      await editRecord(toRecordRequest(values, initialRecord));
      onClose();
    },
  });
  return (
    <FormSheet
      form={form}
      title={t('attendance.record.edit')}
      submitLabel={t('common.save')}
      onClose={onClose}
    >
      <RecordFields form={form} isClosed={record.state === 'left'} />
    </FormSheet>
  );
}

function VoidRecordSheet({ record, onClose }) {
  const { t } = useTranslation();
  const voidRecord = useVoidRecord(record);
  const form = useSchemaForm({
    schema: voidInput,
    defaultValues: { reason: '' },
    async onSubmit(values) {
      await voidRecord(values);
      onClose();
    },
  });
  return (
    <FormSheet
      isDestructive
      form={form}
      title={t('attendance.record.voidTitle')}
      submitLabel={t('attendance.record.void')}
      onClose={onClose}
    >
      <Text color="neutral">{t('attendance.record.voidBody')}</Text>
      <ReasonField form={form} />
    </FormSheet>
  );
}

/** The owner's buttons for a record. */
export function RecordActions({ record }) {
  const { t } = useTranslation();
  const [sheetName, setSheetName] = useState(null);
  const closeSheet = () => setSheetName(null);
  return (
    <>
      <Row>
        {record.checkIn !== null && (
          <Button
            grow
            variant="dangerTinted"
            label={t('attendance.record.void')}
            onPress={() => setSheetName('void')}
          />
        )}
        <Button
          grow
          icon="pencil"
          label={t('attendance.record.edit')}
          onPress={() => setSheetName('edit')}
        />
      </Row>
      {sheetName === 'edit' && <EditRecordSheet record={record} onClose={closeSheet} />}
      {sheetName === 'void' && <VoidRecordSheet record={record} onClose={closeSheet} />}
    </>
  );
}
