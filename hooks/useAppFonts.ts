import { Nunito_400Regular } from '@expo-google-fonts/nunito/400Regular';
import { Nunito_500Medium } from '@expo-google-fonts/nunito/500Medium';
import { Nunito_600SemiBold } from '@expo-google-fonts/nunito/600SemiBold';
import { Nunito_700Bold } from '@expo-google-fonts/nunito/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { useEffect } from 'react';

import { FONT_FAMILIES } from '../constants/theme';
import { useServices } from './useServices';

const FONT_ASSETS = {
  [FONT_FAMILIES.normal]: Nunito_400Regular,
  [FONT_FAMILIES.medium]: Nunito_500Medium,
  [FONT_FAMILIES.semibold]: Nunito_600SemiBold,
  [FONT_FAMILIES.bold]: Nunito_700Bold,
  ...Ionicons.font,
};

/** Returns true once loading has ended. After a failure the app uses the system font. */
export function useAppFonts(): boolean {
  const { crashReporter } = useServices();
  const [isLoaded, error] = useFonts(FONT_ASSETS);

  useEffect(() => {
    if (error) crashReporter.reportError(error);
  }, [crashReporter, error]);

  return isLoaded || error !== null;
}
