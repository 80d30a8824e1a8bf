import { useLinkTo } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button, Page, Scroll, StateMessage } from '../../components/ui';

export function NotFoundScreen() {
  const { t } = useTranslation();
  const linkTo = useLinkTo();
  return (
    <Page title={t('common.appName')}>
      <Scroll>
        <StateMessage
          icon="compass-outline"
          title={t('common.state.notFoundTitle')}
          message={t('common.state.notFoundBody')}
        >
          <Button label={t('common.state.goHome')} onPress={() => linkTo('/')} />
        </StateMessage>
      </Scroll>
    </Page>
  );
}
