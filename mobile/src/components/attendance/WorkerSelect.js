import { useState } from 'react';
import { useFormerStaff, useStaff } from '../../api/staff';
import { filterByName } from '../../utils/filterByName';
import { ChipSelect, Column, NameSearch, QueryView } from '../ui';

const MAX_OPTION_COUNT = 12;

/** A re-hired worker has several memberships, and an erased one has no name. */
function listWorkers(memberships) {
  const namesById = new Map(
    memberships.filter(({ name }) => name).map(({ workerId, name }) => [workerId, name]),
  );
  return Array.from(namesById, ([id, name]) => ({ id, name }));
}

/** Selects a worker id. Former staff are offered too, since their last days may need a record. */
export function WorkerSelect({ storeId, label, value, onChange }) {
  const [searchText, setSearchText] = useState('');
  const staff = useStaff(storeId);
  const formerStaff = useFormerStaff(storeId);
  const workers = listWorkers([staff, formerStaff].flatMap((query) => query.data?.items ?? []));
  const matches = filterByName(workers, searchText).slice(0, MAX_OPTION_COUNT);
  return (
    <QueryView query={staff} cardCount={1}>
      {() => (
        <Column gap="sm">
          <NameSearch personCount={workers.length} value={searchText} onChange={setSearchText} />
          <ChipSelect
            label={label}
            options={workers
              .filter((worker) => worker.id === value || matches.includes(worker))
              .map(({ id, name }) => ({ value: id, label: name }))}
            value={value}
            onChange={onChange}
          />
        </Column>
      )}
    </QueryView>
  );
}
