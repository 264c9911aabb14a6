import 'react-native-gesture-handler/jestSetup';
import { AccessibilityInfo } from 'react-native';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// React Navigation's stack imports the deprecated InteractionManager, which warns in every file.
jest.mock('react-native/Libraries/Utilities/warnOnce', () => ({ default: () => {} }));

beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });
  // With Reduce Motion on, screen transitions finish at once.
  AccessibilityInfo.isReduceMotionEnabled.mockResolvedValue(true);
});
