import { AppState, NativeModules } from 'react-native';
import { createNetwork } from '../../frontend/device/network';

// The real NetInfo runs over a mocked native module that, as on iOS, reports no reachability.
const nativeModule = NativeModules.RNCNetInfo;

async function watchNetwork(isConnected) {
  nativeModule.getCurrentState.mockResolvedValue({ isConnected });
  const listener = jest.fn();
  createNetwork().subscribe(listener);
  await jest.advanceTimersByTimeAsync(0);
  return listener;
}

test.each([
  [true, true],
  [false, false],
  [null, true],
])('isConnected %s is reported as isOnline %s', async (isConnected, expectedIsOnline) => {
  expect(await watchNetwork(isConnected)).toHaveBeenLastCalledWith(expectedIsOnline);
});

test('no reachability request is made', async () => {
  global.fetch = jest.fn().mockResolvedValue({ status: 204 });
  await watchNetwork(true);
  await jest.advanceTimersByTimeAsync(120_000);
  expect(global.fetch).not.toHaveBeenCalled();
});

test('the state is read again on return to the foreground', async () => {
  const listener = await watchNetwork(false);
  nativeModule.getCurrentState.mockResolvedValue({ isConnected: true });
  const [, handleAppStateChange] = AppState.addEventListener.mock.lastCall;
  handleAppStateChange('active');
  await jest.advanceTimersByTimeAsync(0);
  expect(listener).toHaveBeenLastCalledWith(true);
});
