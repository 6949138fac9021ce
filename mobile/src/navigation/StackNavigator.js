import { createStackNavigator } from '@react-navigation/stack';
import { useReducedMotion } from 'react-native-reanimated';

const Stack = createStackNavigator();

/** A stack of `routes`. When `resetKey` changes, every open screen is closed. */
export default function StackNavigator({ routes, initialRouteName, resetKey }) {
  const options = { headerShown: false, cardStyle: { flex: 1 }, ...(useReducedMotion() && { animation: 'none' }) };

  return (
    <Stack.Navigator initialRouteName={initialRouteName} screenOptions={options}>
      {routes.map(({ name, screen }) => (
        <Stack.Screen key={name} name={name} getComponent={screen} navigationKey={resetKey} />
      ))}
    </Stack.Navigator>
  );
}
