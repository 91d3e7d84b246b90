import { changeLanguage } from 'i18next';
import { useLayoutEffect } from 'react';

import { findNearestLanguage } from '../utils/languages';
import { useSignedInAgent } from './account/useSession';
import { useServices } from './useServices';

/** Keeps the app in the agent's language, or in the device's while nobody is signed in. */
export function useAppLanguage(): void {
  const { getDeviceRegion } = useServices();
  const agent = useSignedInAgent();
  const language = findNearestLanguage(agent?.locale ?? getDeviceRegion().locale);

  useLayoutEffect(() => {
    void changeLanguage(language);
  }, [language]);
}
