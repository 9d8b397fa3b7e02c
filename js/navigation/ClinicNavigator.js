import {createStackNavigator} from '@react-navigation/stack';
import {ProfileScreen} from '../features/profile/ProfileScreen';
import {renderSharedScreens} from './sharedScreens';
import {STACK_OPTIONS} from './stackOptions';

const Stack = createStackNavigator();

export function ClinicNavigator() {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="Tabs" component={ProfileScreen} />
      {renderSharedScreens(Stack)}
    </Stack.Navigator>
  );
}
