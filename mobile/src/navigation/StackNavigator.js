import { createStackNavigator } from '@react-navigation/stack';
import { useReducedMotion } from 'react-native-reanimated';

const Stack = createStackNavigator();

/** A stack of `routes`. When `era` changes, every open screen is closed. */
export default function StackNavigator({ routes, first, era }) {
  const options = { headerShown: false, cardStyle: { flex: 1 }, ...(useReducedMotion() && { animation: 'none' }) };

  return (
    <Stack.Navigator initialRouteName={first} screenOptions={options}>
      {routes.map(({ name, screen }) => (
        <Stack.Screen key={name} name={name} getComponent={screen} navigationKey={era} />
      ))}
    </Stack.Navigator>
  );
}
