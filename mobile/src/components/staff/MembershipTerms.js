import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useEditMembership } from '../../api/staff';
import { useFormats } from '../../utils/useFormats';
import { useToday } from '../../utils/useNow';
import { IconButton, ListRow, Pill, Row, RowGroup, Section } from '../ui';
import { ChangeTermSheet } from './ChangeTermSheet';
import { MinimumWageNotice } from './TermFields';

const ICON_BY_FIELD = {
  hourlyWage: 'cash',
  insurance: 'shield-checkmark',
  startDate: 'calendar',
};

function useTermFormatter() {
  const { t } = useTranslation();
  const formats = useFormats();
  return function formatTerm(field, value) {
    if (field === 'insurance') return t(`common.insurance.${value}`);
    return field === 'hourlyWage' ? formats.won(value) : formats.date(value);
  };
}

/** The terms in force. A tap on one opens the sheet that changes it. */
export function CurrentTerms({ membership }) {
  const { t } = useTranslation();
  const formatTerm = useTermFormatter();
  const [editedField, setEditedField] = useState(null);
  return (
    <Section title={t('staff.member.terms')}>
      <RowGroup>
        {Object.entries(ICON_BY_FIELD).map(([field, icon]) => (
          <ListRow
            key={field}
            icon={icon}
            title={formatTerm(field, membership[field])}
            detail={t(`staff.${field}`)}
            onPress={() => setEditedField(field)}
          />
        ))}
      </RowGroup>
      {membership.status === 'active' && <MinimumWageNotice wage={membership.hourlyWage} />}
      {editedField && (
        <ChangeTermSheet
          membership={membership}
          field={editedField}
          onClose={() => setEditedField(null)}
        />
      )}
    </Section>
  );
}

function TermChangeRow({ membership, change }) {
  const { t } = useTranslation();
  const formatTerm = useTermFormatter();
  const editMembership = useEditMembership(membership);
  const { field, value, previousValue, effectiveFrom } = change;
  const isUpcoming = effectiveFrom > useToday();
  const params = { label: t(`staff.${field}`), date: effectiveFrom };

  if (previousValue === null) {
    return <ListRow title={formatTerm(field, value)} detail={t('staff.member.atHiring', params)} />;
  }
  const cancelButton = (
    <IconButton
      icon="arrow-undo-outline"
      label={t('staff.member.undoChange', params)}
      onPress={() => editMembership({ [field]: previousValue, effectiveFrom })}
    />
  );
  return (
    <ListRow
      title={`${formatTerm(field, previousValue)} → ${formatTerm(field, value)}`}
      detail={t('staff.member.changedFrom', params)}
      trailing={isUpcoming && cancelButton}
    >
      {isUpcoming && (
        <Row>
          <Pill tone="warning" label={t('staff.member.upcoming')} />
        </Row>
      )}
    </ListRow>
  );
}

/** Every change of wage and insurance type, the latest first. */
export function TermHistory({ membership }) {
  const { t } = useTranslation();
  return (
    <Section title={t('staff.member.history')}>
      <RowGroup>
        {[...membership.history].reverse().map((change) => (
          <TermChangeRow
            key={change.field + change.effectiveFrom}
            membership={membership}
            change={change}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
