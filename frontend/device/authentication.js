import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';

const FULL_BLUR_INTENSITY = 1;

export function createAuthentication() {
  return {
    /** False when the phone has neither a passcode nor biometrics. */
    hasDeviceLock: async () => (await getEnrolledLevelAsync()) !== SecurityLevel.NONE,

    /** Asks for biometrics, with the device passcode as fallback. Resolves to true on success. */
    async authenticateUser(promptMessage) {
      const { success } = await authenticateAsync({ promptMessage, disableDeviceFallback: false });
      return success;
    },

    /** The system takes its app switcher snapshot before JavaScript can draw a cover. */
    async setAppSwitcherHidden(isHidden) {
      if (Platform.OS === 'ios') {
        return isHidden
          ? ScreenCapture.enableAppSwitcherProtectionAsync(FULL_BLUR_INTENSITY)
          : ScreenCapture.disableAppSwitcherProtectionAsync();
      }
      // The library skips a repeated prevent call, but a recreated activity has lost the flag.
      await ScreenCapture.allowScreenCaptureAsync();
      if (isHidden) await ScreenCapture.preventScreenCaptureAsync();
    },
  };
}
