import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useOwnApplications } from '../../api/hiring';
import { useStores } from '../../api/stores';
import { Button, Notice } from '../ui';
import { WithdrawSheet } from './ApplicationSheets';

/** Says that the worker is employed at the store or has applied to it, or else renders `children`. */
export function ApplicationFooter({ storeId, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [applicationToWithdraw, setApplicationToWithdraw] = useState(null);
  const isEmployed = useStores().data?.items.some((store) => store.id === storeId);
  const latestApplication = useOwnApplications(storeId).data?.items[0];

  if (isEmployed) {
    return (
      <>
        <Notice tone="good" message={t('hiring.apply.employed')} />
        <Button
          label={t('common.state.goHome')}
          onPress={() => navigation.popTo('Tabs', { screen: 'Home' })}
        />
      </>
    );
  }
  return (
    <>
      {latestApplication?.status === 'pending' ? (
        <>
          <Notice message={t('hiring.apply.pending')} />
          <Button
            variant="secondary"
            label={t('hiring.own.withdraw')}
            onPress={() => setApplicationToWithdraw(latestApplication)}
          />
        </>
      ) : (
        children
      )}
      {applicationToWithdraw && (
        <WithdrawSheet
          application={applicationToWithdraw}
          onClose={() => setApplicationToWithdraw(null)}
        />
      )}
    </>
  );
}
