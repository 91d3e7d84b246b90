import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import type { UpgradePromptState } from '../../stores/upgradePromptStore';
import { PLAN_LIMITS_KEY } from '../../sync/syncState';
import { getEffectivePlan } from '../../utils/account/plans';
import type { Agent, PlanLimits } from '../../utils/records';
import { useAppData, useCacheState } from '../useAppData';
import { useAgent } from '../useRecords';
import { useServerValue, type ServerValue } from '../useServerValue';
import { useServices } from '../useServices';
import { useStableCallback } from '../useStableCallback';
import { useStoredValue } from '../useStoredValue';

interface Plan {
  tier: Agent['plan'];
  /** Undefined until the first sync on this device. */
  limits: PlanLimits | undefined;
  /** Includes the properties whose creation is still pending. */
  propertyCount: number;
}

/** Each check returns true if the action is allowed, and otherwise opens the Upgrade prompt. */
interface PlanChecks {
  checkPropertyLimit: () => boolean;
  checkPhotoLimit: (photoCount: number) => boolean;
  checkActivationLimit: () => boolean;
}

export function usePlan(): Plan {
  const { getCurrentTime } = useServices();
  const tier = getEffectivePlan(useAgent(), getCurrentTime());
  const [tierLimits] = useStoredValue<PlanLimits[]>(PLAN_LIMITS_KEY);
  const propertyCount = useCacheState((state) => state.records.property.size);
  return { tier, limits: tierLimits?.find((limits) => limits.tier === tier), propertyCount };
}

/** The limits of every tier. Refreshing them also updates usePlan. */
export function usePlanLimits(): ServerValue<PlanLimits[]> {
  return useServerValue(PLAN_LIMITS_KEY, async (api) => (await api.listPlanLimits()).data);
}

export function usePlanChecks(): PlanChecks {
  const { t } = useTranslation('sync');
  const { upgradePromptStore } = useAppData();
  const { limits, propertyCount } = usePlan();
  // While the limits are unknown, the server alone enforces them.
  const maxProperties = limits?.maxProperties ?? Infinity;
  const maxPhotos = limits?.maxPhotosPerProperty ?? Infinity;

  function checkLimit(isAllowed: boolean, message: string): boolean {
    if (!isAllowed) {
      upgradePromptStore.getState().show(message);
    }
    return isAllowed;
  }

  return {
    checkPropertyLimit: useStableCallback(() =>
      checkLimit(propertyCount < maxProperties, t('limits.properties', { count: maxProperties }))
    ),
    checkPhotoLimit: useStableCallback((photoCount: number) =>
      checkLimit(photoCount < maxPhotos, t('limits.photos', { count: maxPhotos }))
    ),
    checkActivationLimit: useStableCallback(() =>
      checkLimit(propertyCount <= maxProperties, t('limits.activation', { count: maxProperties }))
    ),
  };
}

export function useUpgradePrompt(): UpgradePromptState {
  return useStore(useAppData().upgradePromptStore);
}
