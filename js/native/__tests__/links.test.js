import {Linking} from 'react-native';
import {links} from '../links';

const LINK = 'semblante://code/ABC234';

async function subscribeAfterLaunch(launchUrl) {
  const listener = jest.fn();
  const subscription = {remove: jest.fn()};
  Linking.getInitialURL.mockResolvedValue(launchUrl);
  Linking.addEventListener.mockReturnValue(subscription);
  const unsubscribe = links.subscribe(listener);
  await Linking.getInitialURL();
  return {listener, subscription, unsubscribe};
}

test('the link of a cold start is delivered', async () => {
  const {listener} = await subscribeAfterLaunch(LINK);

  expect(listener.mock.calls).toEqual([[LINK]]);
});

test('a launch without a link delivers nothing', async () => {
  const {listener} = await subscribeAfterLaunch(null);

  expect(listener).not.toHaveBeenCalled();
});

test('the link of a warm start is delivered', async () => {
  const {listener} = await subscribeAfterLaunch(null);
  const [, handleUrl] = Linking.addEventListener.mock.lastCall;

  handleUrl({url: LINK});

  expect(listener.mock.calls).toEqual([[LINK]]);
});

test('unsubscribing removes the listener', async () => {
  const {subscription, unsubscribe} = await subscribeAfterLaunch(null);

  unsubscribe();

  expect(subscription.remove).toHaveBeenCalled();
});

test('a URL is opened by the system', () => {
  links.openUrl('https://example.com');

  expect(Linking.openURL).toHaveBeenCalledWith('https://example.com');
});
