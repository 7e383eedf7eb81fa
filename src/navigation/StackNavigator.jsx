import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useMemo } from 'react';
import { useColors, useThemeName } from '../theme/index.js';
import { DELIVERY_ROUTES } from './routes/deliveryRoutes.js';
import { EXPORT_ROUTES } from './routes/exportRoutes.js';
import { PARTNER_ROUTES } from './routes/partnerRoutes.js';
import { STOCK_ROUTES } from './routes/stockRoutes.js';
import { TabNavigator } from './TabNavigator.jsx';
import { PendingChangesScreen } from '../screens/More/PendingChangesScreen.jsx';

const Stack = createStackNavigator();

// A route is `{ name, component, isSheet? }`. A sheet is a route, so Android Back closes it first.
const ROUTES = [
  { name: 'Tabs', component: TabNavigator },
  { name: 'PendingChanges', component: PendingChangesScreen },
  ...STOCK_ROUTES,
  ...DELIVERY_ROUTES,
  ...EXPORT_ROUTES,
  ...PARTNER_ROUTES,
];

// Without `flex`, a card grows with its content and a list mounts every row.
const SCREEN_OPTIONS = { headerShown: false, cardStyle: { flex: 1 } };
const SHEET_OPTIONS = {
  presentation: 'transparentModal',
  gestureEnabled: false,
};

export function StackNavigator() {
  const { background, surface: card } = useColors();
  const isDark = useThemeName() === 'dark';
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: { ...DefaultTheme.colors, background, card },
    }),
    [isDark, background, card],
  );
  return (
    <NavigationContainer theme={theme}>
      <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
        {ROUTES.map(({ name, component, isSheet }) => (
          <Stack.Screen
            key={name}
            name={name}
            component={component}
            options={isSheet ? SHEET_OPTIONS : undefined}
          />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
