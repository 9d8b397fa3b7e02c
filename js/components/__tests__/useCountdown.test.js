import {act, renderHook} from '@testing-library/react-native';
import {useCountdown} from '../useCountdown';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test.each([
  [0, 600],
  [1000, 599],
  [700000, 0],
])('%i ms into a countdown of 600 s, %i s remain', (elapsedMs, remainingSeconds) => {
  const {result} = renderHook(useCountdown, {initialProps: Date.now() + 600000});

  act(() => jest.advanceTimersByTime(elapsedMs));

  expect(result.current).toBe(remainingSeconds);
});
