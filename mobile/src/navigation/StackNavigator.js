import { createStackNavigator } from '@react-navigation/stack';
import { Platform } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

const Stack = createStackNavigator();

// Without an animation, a phone gives a detached screen `display: none`. FlashList then measures each row as 0 high and
// mounts them all.
const REDUCED_MOTION_OPTIONS = { animation: 'none', detachPreviousScreen: Platform.select({ native: false }) };

/** A stack of `routes`. When `resetKey` changes, every open screen is closed. */
export default function StackNavigator({ routes, initialRouteName, resetKey }) {
  const options = { headerShown: false, cardStyle: { flex: 1 }, ...(useReducedMotion() && REDUCED_MOTION_OPTIONS) };

  return (
    <Stack.Navigator initialRouteName={initialRouteName} screenOptions={options}>
      {routes.map(({ name, screen }) => (
        <Stack.Screen key={name} name={name} getComponent={screen} navigationKey={resetKey} />
      ))}
    </Stack.Navigator>
  );
}
