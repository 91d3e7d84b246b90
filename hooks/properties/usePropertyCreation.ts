import { useNavigation } from '@react-navigation/native';

import { usePlanChecks } from '../account/usePlan';

/** Returns a function that opens an empty Property form, or at the plan's limit the Upgrade dialog. */
export function usePropertyCreation(): () => void {
  const navigation = useNavigation();
  const { checkPropertyLimit } = usePlanChecks();
  return () => {
    if (checkPropertyLimit()) {
      navigation.navigate('PropertyForm');
    }
  };
}
