import { useLinkTo } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../utils/useNow';
import { Button } from '../ui';
import { AdjustmentSheet } from './AdjustmentSheet';
import { getDraftPayslipPath } from './payrollPaths';

/** Adds an adjustment to the current period, in whose payroll a former worker may not be listed. */
export function BackPayButton({ membership }) {
  const { t } = useTranslation();
  const linkTo = useLinkTo();
  const [isOpen, setIsOpen] = useState(false);
  const draft = { storeId: membership.storeId, membershipId: membership.id, from: useToday() };
  return (
    <>
      <Button
        variant="secondary"
        icon="cash-outline"
        label={t('payroll.adjustment.addBackPay')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <AdjustmentSheet
          draft={draft}
          adjustment={{ kind: 'otherPay', name: t('payroll.adjustment.backPay'), amount: '' }}
          onSaved={() => linkTo(getDraftPayslipPath(draft, membership.id))}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
