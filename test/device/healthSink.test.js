import * as HealthKit from '@kingstinct/react-native-healthkit';
import { Platform } from 'react-native';
import { createHealthSink } from '../../frontend/device/healthSink';
import { EMOTIONS } from '../../frontend/domain/mood';

// The enums are the package's own; only the native functions are replaced.
jest.mock('@kingstinct/react-native-healthkit', () => ({
  ...jest.requireActual('@kingstinct/react-native-healthkit/types'),
  authorizationStatusFor: jest.fn(),
  deleteObjects: jest.fn(),
  isHealthDataAvailable: jest.fn(() => true),
  requestAuthorization: jest.fn(),
  saveCategorySample: jest.fn(),
  saveStateOfMindSample: jest.fn(),
}));

const { AuthorizationStatus, StateOfMindKind, StateOfMindLabel } = HealthKit;
const SESSION_TYPE = 'HKCategoryTypeIdentifierMindfulSession';
const MOOD_TYPE = HealthKit.StateOfMindTypeIdentifier;
const MOOD_SAMPLE = { id: 'mood-1', version: 7, createdAt: 1000, valence: 0.5, emotions: ['calm'] };
const healthSink = createHealthSink();

function setIosVersion(version) {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
}

beforeEach(() => {
  jest.clearAllMocks();
  setIosVersion('18.0');
});

test('on Android it is unavailable without calling the package', () => {
  const replacedPlatform = jest.replaceProperty(Platform, 'OS', 'android');
  const isAvailable = healthSink.isAvailable();
  replacedPlatform.restore();
  expect(isAvailable).toBe(false);
  expect(HealthKit.isHealthDataAvailable).not.toHaveBeenCalled();
});

test.each([
  ['17.7.2', [SESSION_TYPE]],
  ['18.0', [SESSION_TYPE, MOOD_TYPE]],
  ['26.1', [SESSION_TYPE, MOOD_TYPE]],
])('on iOS %s it requests write access only', async (version, toShare) => {
  setIosVersion(version);
  await healthSink.requestAccess();
  expect(HealthKit.requestAuthorization).toHaveBeenCalledWith({ toShare });
});

test('access is reported for each type', () => {
  HealthKit.authorizationStatusFor.mockImplementation((sampleType) =>
    sampleType === MOOD_TYPE
      ? AuthorizationStatus.sharingAuthorized
      : AuthorizationStatus.sharingDenied,
  );
  expect(healthSink.getAccess()).toEqual({ canWriteSessions: false, canWriteMoods: true });
});

test('below iOS 18 it does not query the mood type, for which the package throws', () => {
  setIosVersion('17.0');
  healthSink.getAccess();
  expect(HealthKit.authorizationStatusFor.mock.calls).toEqual([[SESSION_TYPE]]);
});

test('rule 24: a session is saved with its id as the sync identifier', async () => {
  await healthSink.saveSession({ id: 'log-1', startedAt: 0, endedAt: 300_000 });
  expect(HealthKit.saveCategorySample).toHaveBeenCalledWith(
    SESSION_TYPE,
    0,
    new Date(0),
    new Date(300_000),
    { HKMetadataKeySyncIdentifier: 'log-1', HKMetadataKeySyncVersion: 1 },
  );
});

test('rule 24: a mood is saved with its sync identifier and version', async () => {
  await healthSink.saveMood(MOOD_SAMPLE);
  expect(HealthKit.saveStateOfMindSample).toHaveBeenCalledWith(
    new Date(1000),
    StateOfMindKind.momentaryEmotion,
    0.5,
    [StateOfMindLabel.calm],
    [],
    { HKMetadataKeySyncIdentifier: 'mood-1', HKMetadataKeySyncVersion: 7 },
  );
});

test('every emotion has a State of Mind label', async () => {
  await healthSink.saveMood({ ...MOOD_SAMPLE, emotions: EMOTIONS });
  const [, , , labels] = HealthKit.saveStateOfMindSample.mock.lastCall;
  expect(labels).toEqual(EMOTIONS.map(() => expect.any(Number)));
});

test('rule 24: deletion selects exactly the sample with the id', async () => {
  await healthSink.deleteMood('mood-1');
  expect(HealthKit.deleteObjects).toHaveBeenCalledWith(MOOD_TYPE, {
    metadata: {
      withMetadataKey: 'HKMetadataKeySyncIdentifier',
      operatorType: HealthKit.ComparisonPredicateOperator.equalTo,
      value: 'mood-1',
    },
  });
});
