import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useAuthorization } from '../hooks/useAuthorization.js';
import { DecisionPointsScreen } from '../screens/Dashboard/DecisionPointsScreen.jsx';
import { LogisticsScreen } from '../screens/Logistics/LogisticsScreen.jsx';
import { MoreScreen } from '../screens/More/MoreScreen.jsx';
import { PartnersScreen } from '../screens/Partners/PartnersScreen.jsx';
import { StockListScreen } from '../screens/Stock/StockListScreen.jsx';
import { TabBar } from './TabBar.jsx';

const Tab = createBottomTabNavigator();
const SCREEN_OPTIONS = { headerShown: false };

function renderTabBar(tabBarProps) {
  return <TabBar {...tabBarProps} />;
}

export function TabNavigator() {
  const isAllowed = useAuthorization();
  return (
    <Tab.Navigator screenOptions={SCREEN_OPTIONS} tabBar={renderTabBar}>
      <Tab.Screen name="Dashboard" component={DecisionPointsScreen} />
      {isAllowed('writeSalesRecord') && (
        <Tab.Screen name="Partners" component={PartnersScreen} />
      )}
      <Tab.Screen name="Stock" component={StockListScreen} />
      <Tab.Screen name="Logistics" component={LogisticsScreen} />
      <Tab.Screen name="More" component={MoreScreen} />
    </Tab.Navigator>
  );
}
