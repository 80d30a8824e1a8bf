import { useTranslation } from 'react-i18next';
import { Chip, Column, Field, Row } from '../ui';

/** `suggestions` are keys under `requests.reasons`; a tap on one fills the field. */
export function ReasonField({ form, suggestions }) {
  const { t } = useTranslation();
  return (
    <Column gap="sm">
      <Field
        form={form}
        name="reason"
        label={t('requests.form.reason')}
        hint={t('requests.form.reasonHint')}
        icon="chatbox-outline"
      />
      <Row gap="sm" wrap>
        {suggestions
          .map((key) => t(`requests.reasons.${key}`))
          .map((reason) => (
            <Chip key={reason} label={reason} onPress={() => form.setValue('reason', reason)} />
          ))}
      </Row>
    </Column>
  );
}
