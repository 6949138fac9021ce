import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { ROUTES } from './routes/index.js';
import StackNavigator from './StackNavigator.js';
import TabBar from './TabBar.js';
import { tabName, TABS } from './tabs.js';

const Tab = createBottomTabNavigator();
const routes = ROUTES.filter(({ tab }) => tab);

export default function MainNavigator() {
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      {TABS.map(({ home }) => (
        <Tab.Screen key={home} name={tabName(home)}>
          {() => <StackNavigator routes={routes} initialRouteName={home} />}
        </Tab.Screen>
      ))}
    </Tab.Navigator>
  );
}
