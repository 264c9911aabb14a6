import { Linking } from 'react-native';
import { createLinks } from '../../frontend/device/links';

async function subscribeWithInitialUrl(initialUrl) {
  Linking.getInitialURL.mockResolvedValue(initialUrl);
  const listener = jest.fn();
  createLinks().subscribe(listener);
  await jest.advanceTimersByTimeAsync(0);
  return listener;
}

test('the listener receives the URL of a cold start', async () => {
  const listener = await subscribeWithInitialUrl('stillmere://today');
  expect(listener.mock.calls).toEqual([['stillmere://today']]);
});

test('after an ordinary launch, the listener receives only later URLs', async () => {
  const listener = await subscribeWithInitialUrl(null);
  const [, emitUrl] = Linking.addEventListener.mock.lastCall;
  emitUrl({ url: 'stillmere://today' });
  expect(listener.mock.calls).toEqual([['stillmere://today']]);
});
