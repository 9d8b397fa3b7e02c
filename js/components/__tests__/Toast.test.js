import {createNavigationContainerRef, NavigationContainer} from '@react-navigation/native';
import {createStackNavigator} from '@react-navigation/stack';
import {act, fireEvent, screen, within} from '@testing-library/react-native';
import {View} from 'react-native';
import {renderComponent} from '../../../dev/testing/renderComponent';
import {Button} from '../Button';
import {Screen} from '../Screen';
import {ToastProvider, useToast} from '../Toast';

const Stack = createStackNavigator();

function MessageScreen({route}) {
  const showToast = useToast();
  return (
    <View testID={route.name}>
      <Screen footer={<Button label="Show" onPress={() => showToast(route.params.message)} />} />
    </View>
  );
}

async function renderStack(message) {
  const navigation = createNavigationContainerRef();
  await renderComponent(
    <ToastProvider>
      <NavigationContainer ref={navigation}>
        <Stack.Navigator screenOptions={{headerShown: false, animation: 'none'}}>
          <Stack.Screen name="First" component={MessageScreen} initialParams={{message}} />
          <Stack.Screen name="Second" component={MessageScreen} />
        </Stack.Navigator>
      </NavigationContainer>
    </ToastProvider>,
  );
  return navigation;
}

const pressShowButton = () => fireEvent.press(screen.getByRole('button', {name: 'Show'}));
const advanceTime = (durationMs) => act(() => jest.advanceTimersByTime(durationMs));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a toast moves to the screen that gains the focus', async () => {
  const navigation = await renderStack('Saved');
  pressShowButton();

  act(() => navigation.navigate('Second'));

  expect(screen.getAllByText('Saved', {includeHiddenElements: true})).toHaveLength(1);
  expect(within(screen.getByTestId('Second')).getByText('Saved')).toBeOnTheScreen();
});

test('a short toast closes after 3 s', async () => {
  await renderStack('Saved');
  pressShowButton();

  advanceTime(3000);

  expect(screen.queryByText('Saved')).toBeNull();
});

test('a long toast stays for more than 3 s', async () => {
  const message = 'This message has too many words for anyone to read it within three seconds.';
  await renderStack(message);
  pressShowButton();

  advanceTime(3000);

  expect(screen.getByText(message)).toBeOnTheScreen();
});

test('a repeated message restarts the timeout', async () => {
  await renderStack('Saved');
  pressShowButton();
  advanceTime(2000);

  pressShowButton();
  advanceTime(2000);

  expect(screen.getByText('Saved')).toBeOnTheScreen();
});
