import { NavigationContainer } from '@react-navigation/native';
import { renderHook, waitFor } from '@testing-library/react-native';

import { AppDataProvider } from '../../contexts/AppDataProvider';
import { usePlan } from '../../hooks/account/usePlan';
import { useSessionStatus } from '../../hooks/account/useSession';
import { createAccount } from './accounts';
import { createSignedInServices } from './testServices';

function SignedInGate({ children }) {
  return useSessionStatus() === 'signedIn' ? children : null;
}

// The plan limits are the last thing that the first sync cycle loads.
function SyncedGate({ children }) {
  return usePlan().limits ? children : null;
}

/** Renders `useHook` for a new, synced account. `seed` takes the options of createAccount. */
export async function renderAccountHook(useHook, seed = {}) {
  const account = await createAccount(seed);
  const services = await createSignedInServices(account);
  const { result } = await renderHook(useHook, {
    wrapper: ({ children }) => (
      <AppDataProvider services={services}>
        <NavigationContainer>
          <SignedInGate>
            <SyncedGate>{children}</SyncedGate>
          </SignedInGate>
        </NavigationContainer>
      </AppDataProvider>
    ),
  });
  await waitFor(() => expect(result.current).toBeTruthy());
  return { result, account, services };
}
