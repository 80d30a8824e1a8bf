import { normalizeText } from '@dangbeon/rules/typedInput.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormerStaff, useStaff } from '../../api/staff';
import { ChipSelect, Column, Input, QueryView } from '../ui';

/** A larger staff gets a search field. */
const MAX_OPTION_COUNT = 12;

/** A re-hired worker has several memberships, and an erased one has no name. */
function listWorkerOptions(memberships) {
  const namesById = new Map(
    memberships.filter(({ name }) => name).map(({ workerId, name }) => [workerId, name]),
  );
  return Array.from(namesById, ([value, label]) => ({ value, label }));
}

/** Selects a worker id. Former staff are offered too, since their last days may need a record. */
export function WorkerSelect({ storeId, label, value, onChange }) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const staff = useStaff(storeId);
  const formerStaff = useFormerStaff(storeId);
  const options = listWorkerOptions(
    [staff, formerStaff].flatMap((query) => query.data?.items ?? []),
  );
  const searchTerm = normalizeText(searchText).toLowerCase();
  const matches = options
    .filter((option) => option.label.toLowerCase().includes(searchTerm))
    .slice(0, MAX_OPTION_COUNT);
  return (
    <QueryView query={staff} cardCount={1}>
      {() => (
        <Column gap="sm">
          {options.length > MAX_OPTION_COUNT && (
            <Input
              icon="search"
              label={t('attendance.fields.findWorker')}
              placeholder={t('attendance.fields.findWorker')}
              value={searchText}
              onChange={setSearchText}
            />
          )}
          <ChipSelect
            label={label}
            options={options.filter((option) => option.value === value || matches.includes(option))}
            value={value}
            onChange={onChange}
          />
        </Column>
      )}
    </QueryView>
  );
}
