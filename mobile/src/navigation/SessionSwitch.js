import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { lazy, Suspense } from 'react';
import { SplashView } from '../components/auth/SplashView';
import { SignInScreen } from '../screens/common/SignInScreen';
import { useDeviceStateSync } from '../store/connectivity';
import { useSession } from '../store/SessionProvider';

// One chunk for every signed-in screen: sign-in loads fast, and no screen needs the network to open.
const SignedInApp = lazy(() => import('./SignedInApp'));

export function SessionSwitch() {
  const { isRestoring, credentials, cache } = useSession();
  useDeviceStateSync();

  if (isRestoring) return <SplashView />;
  if (!credentials) return <SignInScreen />;
  return (
    <QueryClientProvider key={credentials.token} client={cache.queryClient}>
      <StatusBar style="auto" />
      <Suspense fallback={<SplashView />}>
        <SignedInApp />
      </Suspense>
    </QueryClientProvider>
  );
}
