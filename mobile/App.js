import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { StatusBar } from 'expo-status-bar';
import { lazy, Suspense, useEffect } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { configureClient } from './src/api/client';
import { persistOptions, queryClient } from './src/api/queryClient';
import { revocationQueue } from './src/api/signOut';
import CrashBoundary from './src/components/CrashBoundary';
import LaunchView from './src/components/LaunchView';
import SignedOutApp from './src/navigation/SignedOutApp';
import { restoreSignIn, subscribeToSignOut, useAuthStore } from './src/stores/authStore';

// A separate chunk on the web, so that the sign-in screen loads without the rest of the app.
const SignedInApp = lazy(() => import('./src/navigation/SignedInApp'));

function RootNavigator({ services }) {
  const { isRestored, token, user } = useAuthStore();
  if (!isRestored) return <LaunchView />;
  if (!token) return <SignedOutApp />;
  return <SignedInApp key={user.id} services={services} token={token} user={user} />;
}

/** `services` is `{ http, createSocket(token), createNotifier(socket) }`. */
export default function App({ services }) {
  useEffect(() => {
    configureClient(services.http);
    restoreSignIn();
    return revocationQueue.startRetries();
  }, [services]);
  useEffect(subscribeToSignOut, []);

  return (
    <SafeAreaProvider>
      <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
        <StatusBar style="light" />
        <CrashBoundary>
          <Suspense fallback={<LaunchView />}>
            <RootNavigator services={services} />
          </Suspense>
        </CrashBoundary>
      </PersistQueryClientProvider>
    </SafeAreaProvider>
  );
}
