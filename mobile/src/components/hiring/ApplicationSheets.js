import { useTranslation } from 'react-i18next';
import {
  useAcceptApplication,
  useRejectApplication,
  useWithdrawApplication,
} from '../../api/hiring';
import { HireSheet } from '../staff/HireSheet';
import { ConfirmSheet, Notice, useToast } from '../ui';

const ADULT_WORKER_AGE = 18;

export function AcceptSheet({ application, defaultWage, onClose }) {
  const { t } = useTranslation();
  const showToast = useToast();
  const acceptApplication = useAcceptApplication(application);
  const { name, age } = application;

  async function hireApplicant(terms) {
    await acceptApplication(terms);
    showToast(t('hiring.applications.hired', { name }));
  }

  return (
    <HireSheet
      title={t('hiring.applications.hireTitle', { name })}
      hourlyWage={defaultWage}
      onHire={hireApplicant}
      onClose={onClose}
    >
      {age !== null && age < ADULT_WORKER_AGE && (
        <Notice message={t('hiring.applications.minorNotice')} />
      )}
    </HireSheet>
  );
}

export function RejectSheet({ application, onClose }) {
  const { t } = useTranslation();
  return (
    <ConfirmSheet
      isDestructive
      title={t('hiring.applications.rejectTitle')}
      message={t('hiring.applications.rejectBody', { name: application.name })}
      confirmLabel={t('hiring.applications.reject')}
      onConfirm={useRejectApplication(application)}
      onClose={onClose}
    />
  );
}

export function WithdrawSheet({ application, onClose }) {
  const { t } = useTranslation();
  return (
    <ConfirmSheet
      isDestructive
      title={t('hiring.own.withdrawTitle')}
      message={t('hiring.own.withdrawBody', { storeName: application.storeName })}
      confirmLabel={t('hiring.own.withdraw')}
      cancelLabel={t('hiring.own.keep')}
      onConfirm={useWithdrawApplication(application)}
      onClose={onClose}
    />
  );
}
