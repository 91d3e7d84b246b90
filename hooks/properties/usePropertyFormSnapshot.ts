import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { selectValue, type AccountCache } from '../../stores/accountCache';
import type { PropertyFormValues } from '../../utils/properties/propertyFormSchema';
import { useAccount } from '../useAppData';
import { useServices } from '../useServices';
import { useStableCallback } from '../useStableCallback';

const SNAPSHOT_KEY = 'propertyFormSnapshot';

/** A copy on disk of the open Property form, for when the system ends the app's process. */
interface PropertyFormSnapshot {
  /** Absent until a new property is first saved. */
  propertyId?: string;
  savedValues: PropertyFormValues;
  values: PropertyFormValues;
}

interface SnapshotStorage {
  /** The snapshot that an earlier process left for this form. */
  restoredSnapshot: PropertyFormSnapshot | undefined;
  /** Undefined deletes the snapshot. Never rejects, because the form works without one. */
  storeSnapshot: (snapshot: PropertyFormSnapshot | undefined) => Promise<void>;
}

export function usePropertyFormSnapshot(propertyId: string | undefined): SnapshotStorage {
  const navigation = useNavigation();
  const route = useRoute();
  const { crashReporter } = useServices();
  const { cache } = useAccount();

  const [restoredSnapshot] = useState(() => {
    const snapshot = getSnapshot(cache);
    return snapshot?.propertyId === propertyId ? snapshot : undefined;
  });

  const storeSnapshot = useStableCallback((snapshot: PropertyFormSnapshot | undefined) => {
    // A photo can finish resizing after its form was discarded, and must not bring the form back.
    const isFormOpen = navigation.getState()?.routes.some(({ key }) => key === route.key);
    return cache
      .saveValue(SNAPSHOT_KEY, isFormOpen ? snapshot : undefined)
      .catch(crashReporter.reportError);
  });

  useEffect(
    () => navigation.addListener('beforeRemove', () => void storeSnapshot(undefined)),
    [navigation, storeSnapshot]
  );

  return { restoredSnapshot, storeSnapshot };
}

/** Reopens the Property form at launch if the last process ended while it was open. */
export function usePropertyFormRestoration(): void {
  const navigation = useNavigation();
  const { cache } = useAccount();

  useEffect(() => {
    const snapshot = getSnapshot(cache);
    if (snapshot) {
      navigation.navigate('PropertyForm', { propertyId: snapshot.propertyId });
    }
  }, [cache, navigation]);
}

function getSnapshot(cache: AccountCache): PropertyFormSnapshot | undefined {
  return selectValue(cache.getState(), SNAPSHOT_KEY);
}
