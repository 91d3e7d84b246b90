import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { NavigationContainer } from '@react-navigation/native';
import * as SplashScreen from 'expo-splash-screen';
import type { ReactElement } from 'react';

import { UpgradeDialog } from '../components/plan/UpgradeDialog';
import { OfflineBannerLayout } from '../components/sync/OfflineBannerLayout';
import { useSessionStatus } from '../hooks/account/useSession';
import { useAppFonts } from '../hooks/useAppFonts';
import { useAppLanguage } from '../hooks/useAppLanguage';
import { SignedInStack, SignedOutStack } from './StackNavigator';
import { useNavigationTheme } from './useNavigationTheme';

export function AppNavigator(): ReactElement | null {
  const theme = useNavigationTheme();
  const areFontsReady = useAppFonts();
  const sessionStatus = useSessionStatus();
  useAppLanguage();

  // The splash screen stays visible until the first screen can render.
  if (!areFontsReady || sessionStatus === 'loading') return null;

  return (
    // The key unmounts every screen and sheet of a session at once, with no closing animation
    // during which they would render without their agent.
    <NavigationContainer key={sessionStatus} theme={theme} onReady={SplashScreen.hide}>
      {sessionStatus === 'signedIn' ? <SignedInApp /> : <SignedOutStack />}
    </NavigationContainer>
  );
}

function SignedInApp(): ReactElement {
  return (
    <>
      <OfflineBannerLayout>
        <BottomSheetModalProvider>
          <SignedInStack />
        </BottomSheetModalProvider>
      </OfflineBannerLayout>
      <UpgradeDialog />
    </>
  );
}
