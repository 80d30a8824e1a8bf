import { useTranslation } from 'react-i18next';
import { exportWorkbook } from '../../api/payroll';
import { Button } from '../ui';

/** Exports the period that contains `date`: all staff for the owner, and their own for a worker. */
export function WorkbookButton({ storeId, date, ...props }) {
  const { t } = useTranslation();
  return (
    <Button
      variant="tinted"
      label={t('payroll.exportWorkbook')}
      onPress={() => exportWorkbook(storeId, date)}
      {...props}
    />
  );
}
