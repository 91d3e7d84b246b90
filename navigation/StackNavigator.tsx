import { createStackNavigator, type StackNavigationOptions } from '@react-navigation/stack';
import type { ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { PasswordRecoveryScreen } from '../screens/auth/PasswordRecoveryScreen';
import { PasswordResetScreen } from '../screens/auth/PasswordResetScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { SignUpScreen } from '../screens/auth/SignUpScreen';
import { VisitFormScreen } from '../screens/calendar/VisitFormScreen';
import { LeadDetailsScreen } from '../screens/leads/LeadDetailsScreen';
import { LeadFormScreen } from '../screens/leads/LeadFormScreen';
import { ShortlistFormScreen } from '../screens/leads/ShortlistFormScreen';
import { MiniSiteStyleScreen } from '../screens/profile/MiniSiteStyleScreen';
import { PlanScreen } from '../screens/profile/PlanScreen';
import { ProfileFormScreen } from '../screens/profile/ProfileFormScreen';
import { SettingsScreen } from '../screens/profile/SettingsScreen';
import { PropertyDetailsScreen } from '../screens/properties/PropertyDetailsScreen';
import { PropertyFormScreen } from '../screens/properties/PropertyFormScreen';
import { UnsyncedChangesScreen } from '../screens/sync/UnsyncedChangesScreen';
import { DataExportScreen } from '../screens/transfer/DataExportScreen';
import { LeadImportScreen } from '../screens/transfer/LeadImportScreen';
import type { StackParamList } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createStackNavigator<StackParamList>();

function useScreenOptions(): StackNavigationOptions {
  const isMotionReduced = useReducedMotion();
  return {
    headerShown: false,
    cardStyle: { flex: 1 },
    animation: isMotionReduced ? 'none' : 'default',
  };
}

export function SignedOutStack(): ReactElement {
  return (
    <Stack.Navigator screenOptions={useScreenOptions()}>
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="SignUp" component={SignUpScreen} />
      <Stack.Screen name="PasswordRecovery" component={PasswordRecoveryScreen} />
      <Stack.Screen name="PasswordReset" component={PasswordResetScreen} />
    </Stack.Navigator>
  );
}

export function SignedInStack(): ReactElement {
  return (
    <Stack.Navigator screenOptions={useScreenOptions()}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="PropertyDetails" component={PropertyDetailsScreen} />
      <Stack.Screen name="PropertyForm" component={PropertyFormScreen} />
      <Stack.Screen name="LeadDetails" component={LeadDetailsScreen} />
      <Stack.Screen name="LeadForm" component={LeadFormScreen} />
      <Stack.Screen name="ShortlistForm" component={ShortlistFormScreen} />
      <Stack.Screen name="VisitForm" component={VisitFormScreen} />
      <Stack.Screen name="ProfileForm" component={ProfileFormScreen} />
      <Stack.Screen name="MiniSiteStyle" component={MiniSiteStyleScreen} />
      <Stack.Screen name="Plan" component={PlanScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="UnsyncedChanges" component={UnsyncedChangesScreen} />
      <Stack.Screen name="LeadImport" component={LeadImportScreen} />
      <Stack.Screen name="DataExport" component={DataExportScreen} />
    </Stack.Navigator>
  );
}
