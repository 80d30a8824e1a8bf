import { useEffect, useEffectEvent } from 'react';
import { reportUnexpectedError } from '../api/errors';
import { useEditProfile, useMeQuery } from '../api/users';
import { AuthPage } from '../components/auth/AuthPage';
import { QueryFallback } from '../components/ui';
import { WelcomeScreen } from '../screens/common/WelcomeScreen';
import { StoreDisplayScreen } from '../screens/owner/StoreDisplayScreen';
import { CheckQueueProvider } from '../store/CheckQueueProvider';
import { useIsOnline } from '../store/connectivity';
import { useLanguage } from '../store/LanguageProvider';
import { LiveProvider } from '../store/LiveProvider';
import { useSession } from '../store/SessionProvider';
import { RoleNavigator } from './RoleNavigator';

/** The server writes pushes in the language of the device that was opened last. */
function useLanguageSync(me) {
  const { language } = useLanguage();
  const editProfile = useEditProfile();
  const canSync = useIsOnline() && me !== undefined;
  // Not reactive to `me`: two devices with different languages would overwrite each other forever.
  const syncLanguage = useEffectEvent((nextLanguage) => {
    if (me.language !== nextLanguage)
      editProfile({ language: nextLanguage }).catch(reportUnexpectedError);
  });
  useEffect(() => {
    if (canSync) syncLanguage(language);
  }, [canSync, language]);
}

function UserApp() {
  const meQuery = useMeQuery();
  const me = meQuery.data;
  useLanguageSync(me);

  if (!me) {
    return (
      <AuthPage>
        <QueryFallback query={meQuery} />
      </AuthPage>
    );
  }
  if (me.role === null || me.name === null) return <WelcomeScreen />;
  return (
    <LiveProvider>
      <CheckQueueProvider>
        <RoleNavigator key={me.role} role={me.role} />
      </CheckQueueProvider>
    </LiveProvider>
  );
}

export default function SignedInApp() {
  const { displayStore } = useSession().credentials;
  return displayStore ? <StoreDisplayScreen store={displayStore} /> : <UserApp />;
}
