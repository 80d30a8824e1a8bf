import { useLinkTo } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useCalculations } from '../../api/calculators';
import { SavedRunCard } from '../../components/calculators/SavedRunCard';
import { Button, Page, QueryList, StateMessage } from '../../components/ui';

export function SavedCalculationsScreen() {
  const { t } = useTranslation();
  const linkTo = useLinkTo();
  const empty = (
    <StateMessage
      icon="calculator-outline"
      title={t('calculators.saved.emptyTitle')}
      message={t('calculators.saved.emptyBody')}
    >
      <Button label={t('calculators.saved.open')} onPress={() => linkTo('/calculator')} />
    </StateMessage>
  );
  return (
    <Page title={t('calculators.saved.title')} overline={t('calculators.saved.privacy')}>
      <QueryList
        query={useCalculations()}
        renderItem={(run) => <SavedRunCard run={run} />}
        empty={empty}
      />
    </Page>
  );
}
