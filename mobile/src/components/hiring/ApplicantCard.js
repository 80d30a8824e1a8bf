import { useTranslation } from 'react-i18next';
import { Button, Card, Inset, PersonRow, Pill, Row, Text } from '../ui';
import { ApplicationStatusPill } from './ApplicationStatusPill';

/** An application as the owner sees it: the applicant's profile, their message and the decision. */
export function ApplicantCard({ application, onAccept, onReject }) {
  const { t } = useTranslation();
  const { name, age, invited, formerEndDate, message, status, createdAt } = application;
  return (
    <Card>
      <PersonRow name={name} detail={t('hiring.appliedAt', { createdAt })}>
        <Row gap="xs" wrap>
          <ApplicationStatusPill status={status} />
          {invited && <Pill tone="action" label={t('hiring.applications.invited')} />}
          {age !== null && <Pill label={t('hiring.applications.age', { age })} />}
          {formerEndDate && (
            <Pill label={t('hiring.applications.workedHere', { date: formerEndDate })} />
          )}
        </Row>
      </PersonRow>
      {message ? (
        <Inset>
          <Text selectable>{message}</Text>
        </Inset>
      ) : null}
      {status === 'pending' && (
        <Row>
          <Button
            grow
            variant="dangerTinted"
            label={t('hiring.applications.reject')}
            onPress={onReject}
          />
          <Button grow label={t('hiring.applications.accept')} onPress={onAccept} />
        </Row>
      )}
    </Card>
  );
}
