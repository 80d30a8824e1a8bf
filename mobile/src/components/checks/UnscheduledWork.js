import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStores } from '../../api/stores';
import { Button, Card, ListRow } from '../ui';
import { CheckSheet } from './CheckSheet';
import { useDuties } from './useDuties';

/** A deliberate check-in without a shift, at each store where no other check is possible now. */
export function UnscheduledWork() {
  const { t } = useTranslation();
  const duties = useDuties().filter((duty) => duty.status === 'working' || duty.nextKind === 'in');
  const stores = (useStores().data?.items ?? []).filter((store) =>
    duties.every((duty) => duty.storeId !== store.id),
  );
  const [request, setRequest] = useState(null);
  return (
    <>
      {stores.length > 0 && (
        <Card>
          <ListRow
            icon="flash"
            tone="warning"
            title={t('checks.unscheduled.title')}
            detail={t('checks.unscheduled.body')}
          />
          {stores.map((store) => (
            <Button
              key={store.id}
              variant="tinted"
              label={t('checks.unscheduled.start', { storeName: store.name })}
              onPress={() => setRequest({ store, kind: 'in', unscheduled: true })}
            />
          ))}
        </Card>
      )}
      {request && <CheckSheet request={request} onClose={() => setRequest(null)} />}
    </>
  );
}
