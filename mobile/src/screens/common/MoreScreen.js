import { useTranslation } from 'react-i18next';
import { useMe } from '../../api/users';
import { Button, Card, Page, PersonRow, Scroll } from '../../components/ui';
import { useSession } from '../../store/SessionProvider';

export function MoreScreen() {
  const { t } = useTranslation();
  const me = useMe();
  const { signOut } = useSession();
  return (
    <Page title={t('common.tabs.more')}>
      <Scroll>
        <Card>
          <PersonRow name={me.name} photoUrl={me.photoUrl} detail={me.email} />
        </Card>
        <Button
          variant="dangerTinted"
          icon="log-out-outline"
          label={t('auth.signOut')}
          onPress={signOut}
        />
      </Scroll>
    </Page>
  );
}
