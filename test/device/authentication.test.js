import * as LocalAuthentication from 'expo-local-authentication';
import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';
import { createAuthentication } from '../../frontend/device/authentication';

jest.mock('expo-local-authentication', () => ({
  SecurityLevel: { NONE: 0, SECRET: 1 },
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
}));
jest.mock('expo-screen-capture', () => ({
  enableAppSwitcherProtectionAsync: jest.fn(),
  disableAppSwitcherProtectionAsync: jest.fn(),
  preventScreenCaptureAsync: jest.fn(),
  allowScreenCaptureAsync: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

test('a passcode without biometrics counts as a device lock', async () => {
  LocalAuthentication.getEnrolledLevelAsync.mockResolvedValue(
    LocalAuthentication.SecurityLevel.SECRET,
  );
  expect(await createAuthentication().hasDeviceLock()).toBe(true);
});

test('the prompt falls back to the device passcode', async () => {
  LocalAuthentication.authenticateAsync.mockResolvedValue({ success: true });
  await createAuthentication().authenticateUser('Unlock');
  expect(LocalAuthentication.authenticateAsync).toHaveBeenCalledWith({
    promptMessage: 'Unlock',
    disableDeviceFallback: false,
  });
});

test('a cancelled prompt resolves to false', async () => {
  LocalAuthentication.authenticateAsync.mockResolvedValue({ success: false, error: 'user_cancel' });
  expect(await createAuthentication().authenticateUser('Unlock')).toBe(false);
});

test.each([
  ['ios', true, ScreenCapture.enableAppSwitcherProtectionAsync],
  ['ios', false, ScreenCapture.disableAppSwitcherProtectionAsync],
  ['android', true, ScreenCapture.preventScreenCaptureAsync],
  ['android', false, ScreenCapture.allowScreenCaptureAsync],
])(
  'on %s, setAppSwitcherHidden(%s) calls the platform’s own protection',
  async (platform, isHidden, expectedFunction) => {
    jest.replaceProperty(Platform, 'OS', platform);
    await createAuthentication().setAppSwitcherHidden(isHidden);
    expect(expectedFunction).toHaveBeenCalledTimes(1);
  },
);
