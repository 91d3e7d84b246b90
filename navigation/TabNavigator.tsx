import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, type IconName } from '../components/common/Icon';
import { FONT_FAMILIES } from '../constants/theme';
import { useUnreadEnquiryCount } from '../hooks/leads/useEnquiries';
import { usePropertyFormRestoration } from '../hooks/properties/usePropertyFormSnapshot';
import { useColorTokens } from '../hooks/useColorTokens';
import { useReminders } from '../hooks/visits/useReminders';
import { VisitCalendarScreen } from '../screens/calendar/VisitCalendarScreen';
import { LeadListScreen } from '../screens/leads/LeadListScreen';
import { AgentProfileScreen } from '../screens/profile/AgentProfileScreen';
import { ActivePropertiesScreen } from '../screens/properties/ActivePropertiesScreen';
import { ExplorePortfolioScreen } from '../screens/properties/ExplorePortfolioScreen';
import type { TabParamList } from './routes';

const TAB_BAR_HEIGHT = 60;

const TAB_ICONS: Record<keyof TabParamList, { active: IconName; inactive: IconName }> = {
  Home: { active: 'home', inactive: 'home-outline' },
  Explore: { active: 'grid', inactive: 'grid-outline' },
  Calendar: { active: 'calendar', inactive: 'calendar-outline' },
  Leads: { active: 'people', inactive: 'people-outline' },
  Profile: { active: 'person-circle', inactive: 'person-circle-outline' },
};

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactElement {
  const { t } = useTranslation();
  const colors = useColorTokens();
  const insets = useSafeAreaInsets();
  usePropertyFormRestoration();
  useReminders();
  const leadsBadgeOptions = useLeadsBadgeOptions();

  const screenOptions: BottomTabNavigationOptions = {
    headerShown: false,
    tabBarInactiveTintColor: colors.muted,
    tabBarLabelPosition: 'below-icon',
    tabBarAllowFontScaling: false,
    tabBarLabelStyle: { fontFamily: FONT_FAMILIES.bold, fontSize: 11, lineHeight: 16 },
    tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom, paddingTop: 2 },
    tabBarBadgeStyle: {
      backgroundColor: colors.error,
      color: colors.onPrimary,
      fontFamily: FONT_FAMILIES.bold,
      fontSize: 11,
    },
  };

  return (
    <Tab.Navigator screenOptions={screenOptions}>
      <Tab.Screen
        name="Home"
        component={ActivePropertiesScreen}
        options={buildTabOptions('Home', t('tabs.home'))}
      />
      <Tab.Screen
        name="Explore"
        component={ExplorePortfolioScreen}
        options={buildTabOptions('Explore', t('tabs.explore'))}
      />
      <Tab.Screen
        name="Calendar"
        component={VisitCalendarScreen}
        options={buildTabOptions('Calendar', t('tabs.calendar'))}
      />
      <Tab.Screen
        name="Leads"
        component={LeadListScreen}
        options={{ ...buildTabOptions('Leads', t('tabs.leads')), ...leadsBadgeOptions }}
      />
      <Tab.Screen
        name="Profile"
        component={AgentProfileScreen}
        options={buildTabOptions('Profile', t('tabs.profile'))}
      />
    </Tab.Navigator>
  );
}

function useLeadsBadgeOptions(): BottomTabNavigationOptions {
  const { t } = useTranslation(['common', 'leads']);
  const count = useUnreadEnquiryCount();

  if (count === 0) return {};
  return {
    tabBarBadge: count,
    tabBarAccessibilityLabel: `${t('tabs.leads')}, ${t('leads:unreadEnquiries', { count })}`,
  };
}

function buildTabOptions(name: keyof TabParamList, title: string): BottomTabNavigationOptions {
  const { active, inactive } = TAB_ICONS[name];
  return {
    title,
    // The default label on iOS appends an untranslated "tab, 1 of 5".
    tabBarAccessibilityLabel: title,
    tabBarButtonTestID: `tab-${name}`,
    tabBarIcon: ({ focused }) => (
      <Icon name={focused ? active : inactive} size={24} color={focused ? 'primary' : 'muted'} />
    ),
  };
}
