import { createBottomTabNavigator, type BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Settings from 'lucide-react-native/icons/settings';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PlannerScreen } from '../features/planner/PlannerScreen';
import { ProfilesScreen } from '../features/profiles/ProfilesScreen';
import { ScheduleScreen } from '../features/schedule/ScheduleScreen';
import { SettingsScreen } from '../features/settings/SettingsScreen';
import { Icon, type IconGlyph } from '../ui/Icon';
import { Text } from '../ui/Text';
import type { TabParamList } from './routes';

const TAB_BAR_HEIGHT = 56;

const Tab = createBottomTabNavigator<TabParamList>();

function createTabOptions(label: string, glyph: IconGlyph): BottomTabNavigationOptions {
  return {
    tabBarAccessibilityLabel: label,
    tabBarIcon: ({ focused }) => <Icon glyph={glyph} size={22} color={focused ? 'accent' : 'secondary'} />,
    tabBarLabel: ({ focused }) => (
      <Text
        size="caption"
        weight={focused ? 'semibold' : 'medium'}
        color={focused ? 'accent' : 'secondary'}
        maxFontSizeMultiplier={1.15}
      >
        {label}
      </Text>
    ),
  };
}

export function TabNavigator() {
  const insets = useSafeAreaInsets();
  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarLabelPosition: 'below-icon',
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
      }}
    >
      <Tab.Screen
        name="Planner"
        component={PlannerScreen}
        options={createTabOptions('Planner', SlidersHorizontal)}
      />
      <Tab.Screen
        name="Schedule"
        component={ScheduleScreen}
        options={createTabOptions('Schedule', CalendarDays)}
      />
      <Tab.Screen
        name="Profiles"
        component={ProfilesScreen}
        options={createTabOptions('Profiles', UsersRound)}
      />
      <Tab.Screen
        name="Settings"
        component={SettingsScreen}
        options={createTabOptions('Settings', Settings)}
      />
    </Tab.Navigator>
  );
}
