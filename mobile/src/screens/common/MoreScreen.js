import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';
import { DeletionNotice } from '../../components/account/DeletionNotice';
import { MoreMenu } from '../../components/account/MoreMenu';
import { ProfileHero } from '../../components/account/ProfileHero';
import { SignOutButton } from '../../components/account/SignOutButton';
import { Page, Scroll, Text } from '../../components/ui';

export function MoreScreen() {
  const { t } = useTranslation();
  return (
    <Page title={t('common.tabs.more')}>
      <Scroll>
        <DeletionNotice />
        <ProfileHero />
        <MoreMenu />
        <SignOutButton />
        <Text variant="caption" color="secondary" centered>
          {t('account.more.version', { version: Constants.expoConfig.version })}
        </Text>
      </Scroll>
    </Page>
  );
}
