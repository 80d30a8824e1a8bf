import { useLinkTo } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useMembershipPayroll } from '../../api/payroll';
import { AdjustmentSheet } from '../../components/payroll/AdjustmentSheet';
import { PayslipBody } from '../../components/payroll/PayslipBody';
import { Button, Page, QueryView, Scroll } from '../../components/ui';

const NEW_ADJUSTMENT = { kind: 'bonus', name: '', amount: '' };

/** The period can be closed while this screen is open, or before its link is followed. */
function MainAction({ draft, onAddAdjustment }) {
  const { t } = useTranslation();
  const linkTo = useLinkTo();
  if (draft.status !== 'closed') {
    return <Button icon="add" label={t('payroll.adjustment.add')} onPress={onAddAdjustment} />;
  }
  const openPayslip = () => linkTo(`/payslips/${draft.payslipId}`);
  return <Button label={t('payroll.payslip.open')} onPress={openPayslip} />;
}

export function DraftPayslipScreen({ route }) {
  const { t } = useTranslation();
  const query = useMembershipPayroll(route.params);
  const [editedAdjustment, setEditedAdjustment] = useState(null);
  const draft = query.data;
  const addAdjustment = () => setEditedAdjustment(NEW_ADJUSTMENT);
  return (
    <Page
      title={t('payroll.payslip.draftTitle')}
      overline={draft?.storeName}
      footer={draft && <MainAction draft={draft} onAddAdjustment={addAdjustment} />}
    >
      <Scroll>
        <QueryView query={query}>
          {({ status }) => (
            <PayslipBody
              payslip={draft}
              onEditAdjustment={status === 'closed' ? undefined : setEditedAdjustment}
            />
          )}
        </QueryView>
      </Scroll>
      {editedAdjustment && (
        <AdjustmentSheet
          draft={draft}
          adjustment={editedAdjustment}
          onClose={() => setEditedAdjustment(null)}
        />
      )}
    </Page>
  );
}
