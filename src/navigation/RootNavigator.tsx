import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { use } from 'react';
import { CompareScreen } from '../features/compare/CompareScreen';
import { ReportScreen } from '../features/report/ReportScreen';
import { AboutScreen } from '../features/settings/about/AboutScreen';
import { PreparedByScreen } from '../features/settings/prepared-by/PreparedByScreen';
import { RuleGroupScreen } from '../features/settings/rules/RuleGroupScreen';
import { SaleWorksheetScreen } from '../features/sale-worksheet/SaleWorksheetScreen';
import { useKeypad } from '../ui/keypad/KeypadContext';
import { ThemeContext, useColors } from '../ui/useColors';
import type { RootStackParamList } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

function useNavigationTheme(): Theme {
  const colors = useColors();
  return {
    ...DefaultTheme,
    dark: use(ThemeContext) === 'dark',
    colors: {
      primary: colors.accent,
      background: colors.background,
      card: colors.surface,
      text: colors.primary,
      border: colors.border,
      notification: colors.danger,
    },
  };
}

export function RootNavigator() {
  const { closeKeypad } = useKeypad();
  return (
    // A screen reader changes screens without the touch that otherwise closes the keypad.
    <NavigationContainer theme={useNavigationTheme()} onStateChange={closeKeypad}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="Compare" component={CompareScreen} />
        <Stack.Screen name="RuleGroup" component={RuleGroupScreen} />
        <Stack.Screen name="PreparedBy" component={PreparedByScreen} />
        <Stack.Screen name="About" component={AboutScreen} />
        <Stack.Screen
          name="SaleWorksheet"
          component={SaleWorksheetScreen}
          // From iOS 26 a rightward drag anywhere goes back by default, which competes with the sliders.
          options={{ fullScreenGestureEnabled: false }}
        />
        <Stack.Screen name="Report" component={ReportScreen} options={{ presentation: 'modal' }} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
