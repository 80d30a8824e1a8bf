import { getDutyStartAt } from '@dangbeon/rules/duty.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, ListRow } from '../ui';
import { CheckSheet } from './CheckSheet';
import { DutyCard } from './DutyCard';
import { isDutyActive, toCheckRequest, useDuties } from './useDuties';

/** Last night's finished shift must not push the check button below the fold. */
function sortActiveFirst(duties) {
  return [...duties.filter(isDutyActive), ...duties.filter((duty) => !isDutyActive(duty))];
}

export function TodayDuties() {
  const { t } = useTranslation();
  const duties = sortActiveFirst(useDuties());
  const [request, setRequest] = useState(null);
  return (
    <>
      {duties.map((duty) => (
        <DutyCard
          key={getDutyStartAt(duty)}
          duty={duty}
          onCheck={() => setRequest(toCheckRequest(duty))}
        />
      ))}
      {duties.length === 0 && (
        <Card>
          <ListRow
            icon="cafe"
            tone="neutral"
            title={t('checks.noShift.title')}
            detail={t('checks.noShift.body')}
          />
        </Card>
      )}
      {request && <CheckSheet request={request} onClose={() => setRequest(null)} />}
    </>
  );
}
