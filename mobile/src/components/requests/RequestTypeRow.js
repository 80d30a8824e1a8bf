import { REQUEST_TYPES } from '@dangbeon/rules/requests.js';
import { useTranslation } from 'react-i18next';
import { ListRow, RowGroup } from '../ui';

const APPEARANCE_BY_TYPE = {
  swap: { icon: 'swap-horizontal', tone: 'action' },
  correction: { icon: 'create', tone: 'warning' },
  leave: { icon: 'sunny', tone: 'good' },
};

export function RequestTypeRow({ type, onSelect }) {
  const { t } = useTranslation();
  return (
    <ListRow
      {...APPEARANCE_BY_TYPE[type]}
      title={t(`requests.type.${type}`)}
      detail={t(`requests.typeDetail.${type}`)}
      onPress={() => onSelect(type)}
    />
  );
}

export function RequestTypeList({ onSelect }) {
  return (
    <RowGroup>
      {REQUEST_TYPES.map((type) => (
        <RequestTypeRow key={type} type={type} onSelect={onSelect} />
      ))}
    </RowGroup>
  );
}
