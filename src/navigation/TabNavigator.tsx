import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import { Icon, type IconName } from '../components/common/Icon';
import { FamilyScreen } from '../screens/family/FamilyScreen';
import { PlanScreen } from '../screens/plan/PlanScreen';
import { SavedScreen } from '../screens/saved/SavedScreen';
import { SearchScreen } from '../screens/search/SearchScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { colors, typography } from '../theme';
import type { TabParams } from './routes';

const TAB_BAR_HEIGHT = 54;

const Tab = createBottomTabNavigator<TabParams>();

const TAB_ICONS: Record<keyof TabParams, { focused: IconName; unfocused: IconName }> = {
  Search: { focused: 'magnify', unfocused: 'magnify' },
  Saved: { focused: 'heart', unfocused: 'heart-outline' },
  Plan: { focused: 'calendar-month', unfocused: 'calendar-month-outline' },
  Family: { focused: 'account-group', unfocused: 'account-group-outline' },
  Settings: { focused: 'cog', unfocused: 'cog-outline' },
};

export function TabNavigator(): ReactElement {
  const insets = useSafeAreaInsets();

  function getTabOptions(tabName: keyof TabParams): BottomTabNavigationOptions {
    return {
      headerShown: false,
      tabBarAccessibilityLabel: tabName,
      tabBarInactiveTintColor: colors.secondaryText,
      tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
      tabBarLabelStyle: styles.label,
      tabBarAllowFontScaling: false,
      tabBarIcon: ({ focused, color }) => (
        <Icon
          name={TAB_ICONS[tabName][focused ? 'focused' : 'unfocused']}
          size={26}
          color={color}
        />
      ),
    };
  }

  return (
    <Tab.Navigator backBehavior="history" screenOptions={({ route }) => getTabOptions(route.name)}>
      <Tab.Screen name="Search" component={SearchScreen} />
      <Tab.Screen name="Saved" component={SavedScreen} />
      <Tab.Screen name="Plan" component={PlanScreen} />
      <Tab.Screen name="Family" component={FamilyScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({
  label: { ...typography.caption, fontWeight: '500' },
});
