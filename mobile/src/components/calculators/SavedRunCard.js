import { useLinkTo } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { joinDetails } from '../../utils/joinDetails';
import { useFormats } from '../../utils/useFormats';
import { FormulaRow } from '../pay/FormulaRow';
import { Card } from '../ui';
import { describeRunSubject } from './ResultParts';

const KIND_ICONS = {
  severance: 'briefcase',
  weekly: 'calendar',
  unemployment: 'umbrella',
};

export function SavedRunCard({ run }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const linkTo = useLinkTo();
  const details = [
    describeRunSubject(t, run),
    run.incompleteCount > 0 &&
      t('calculators.staff.incompleteCount', { count: run.incompleteCount }),
    joinDetails([formats.dateTime(run.at), run.storeName]),
  ];
  return (
    <Card>
      <FormulaRow
        icon={KIND_ICONS[run.kind]}
        title={t(`calculators.kinds.${run.kind}`)}
        value={formats.won(run.result)}
        formulas={details.filter(Boolean)}
        onPress={() => linkTo(`/calculations/${run.id}`)}
      />
    </Card>
  );
}
