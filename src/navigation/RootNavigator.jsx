import { QueryClientProvider } from '@tanstack/react-query';
import { useMemo } from 'react';
import { RecoveryScreen } from '../components/RootErrorBoundary.jsx';
import { useServices } from '../hooks/useServices.js';
import { ConflictDialog } from '../screens/More/ConflictDialog.jsx';
import { AccessDeniedScreen } from '../screens/Session/AccessDeniedScreen.jsx';
import { SignInScreen } from '../screens/Session/SignInScreen.jsx';
import { UpdateRequiredScreen } from '../screens/Session/UpdateRequiredScreen.jsx';
import {
  UserContext,
  useSessionState,
  useUpdateGateState,
} from '../services/api/session.js';
import { StackNavigator } from './StackNavigator.jsx';

export function RootNavigator() {
  const { session } = useServices();
  const { status, user, userData } = useSessionState();
  const updateGate = useUpdateGateState();
  const userContext = useMemo(() => ({ user, userData }), [user, userData]);

  // Both wait only for local storage.
  if (status === 'restoring' || !updateGate.isLoaded) {
    return null;
  }
  if (updateGate.isUpdateRequired) {
    return <UpdateRequiredScreen minVersion={updateGate.minVersion} />;
  }
  if (status === 'failed') {
    return <RecoveryScreen onReopen={() => session.start()} />;
  }
  if (status === 'signedOut') {
    return <SignInScreen />;
  }
  if (status === 'noAccess') {
    return <AccessDeniedScreen user={user} />;
  }
  return (
    <UserContext key={userData.cacheKey} value={userContext}>
      <QueryClientProvider client={userData.queryClient}>
        <StackNavigator />
        <ConflictDialog />
      </QueryClientProvider>
    </UserContext>
  );
}
