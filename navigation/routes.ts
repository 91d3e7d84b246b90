import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { StackScreenProps } from '@react-navigation/stack';

export type TabParamList = {
  Home: undefined;
  Explore: undefined;
  /** `date` is a local day, YYYY-MM-DD. */
  Calendar: { date?: string } | undefined;
  Leads: undefined;
  Profile: undefined;
};

export type StackParamList = {
  SignIn: undefined;
  SignUp: undefined;
  PasswordRecovery: { email: string };
  PasswordReset: { email: string };

  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  PropertyDetails: { propertyId: string };
  PropertyForm: { propertyId?: string } | undefined;
  LeadDetails: { leadId: string };
  LeadForm: { leadId?: string; initialFocus?: 'notes' | 'budget' } | undefined;
  ShortlistForm: { leadId: string };
  VisitForm: { visitId?: string; propertyId?: string; leadId?: string; date?: string } | undefined;
  ProfileForm: { initialFocus?: 'phone' } | undefined;
  MiniSiteStyle: undefined;
  Plan: undefined;
  Settings: undefined;
  UnsyncedChanges: undefined;
  LeadImport: undefined;
  DataExport: undefined;
};

export type ScreenProps<Name extends keyof StackParamList> = StackScreenProps<StackParamList, Name>;

export type TabScreenProps<Name extends keyof TabParamList> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, Name>,
  ScreenProps<'Tabs'>
>;

// React Navigation reads this declaration to type useNavigation().
declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParamList {}
  }
}
