// Outside iOS this package resolves to a JavaScript stub and loads no native module.
import {
  AuthorizationStatus,
  authorizationStatusFor,
  ComparisonPredicateOperator,
  deleteObjects,
  isHealthDataAvailable,
  requestAuthorization,
  saveCategorySample,
  saveStateOfMindSample,
  StateOfMindKind,
  StateOfMindLabel,
} from '@kingstinct/react-native-healthkit';
import { Platform } from 'react-native';

const SESSION_TYPE = 'HKCategoryTypeIdentifierMindfulSession';
const MOOD_TYPE = 'HKStateOfMindTypeIdentifier';
const MIN_IOS_VERSION_FOR_MOODS = 18;
/** HKCategoryValue.notApplicable, the only value that a mindful session accepts. */
const SESSION_VALUE = 0;

// The raw values of Apple's constants, as they appear in a Health export. The package's generated
// types spell them "HKSyncIdentifier" and "HKSyncVersion", but it passes keys through unchanged.
const SYNC_IDENTIFIER_KEY = 'HKMetadataKeySyncIdentifier';
const SYNC_VERSION_KEY = 'HKMetadataKeySyncVersion';

/** Every other emotion has a StateOfMindLabel of the same name. */
const LABEL_NAMES = { tired: 'drained' };

/** HealthKit keeps one sample per id: a higher version replaces it, any other is ignored. */
function createSyncMetadata(id, version) {
  return { [SYNC_IDENTIFIER_KEY]: id, [SYNC_VERSION_KEY]: version };
}

function supportsMoods() {
  return parseInt(Platform.Version, 10) >= MIN_IOS_VERSION_FOR_MOODS;
}

function canWrite(sampleType) {
  return authorizationStatusFor(sampleType) === AuthorizationStatus.sharingAuthorized;
}

/** Write-only access to Apple Health. Call the other methods only if isAvailable returns true. */
export function createHealthSink() {
  return {
    isAvailable: () => Platform.OS === 'ios' && isHealthDataAvailable(),
    supportsMoods,

    /** Resolves when the system's sheet closes, whatever the answer. iOS asks only once. */
    async requestAccess() {
      await requestAuthorization({
        toShare: supportsMoods() ? [SESSION_TYPE, MOOD_TYPE] : [SESSION_TYPE],
      });
    },

    getAccess: () => ({
      canWriteSessions: canWrite(SESSION_TYPE),
      canWriteMoods: supportsMoods() && canWrite(MOOD_TYPE),
    }),

    async saveSession({ id, startedAt, endedAt }) {
      await saveCategorySample(
        SESSION_TYPE,
        SESSION_VALUE,
        new Date(startedAt),
        new Date(endedAt),
        createSyncMetadata(id, 1),
      );
    },

    async saveMood({ id, version, createdAt, valence, emotions }) {
      await saveStateOfMindSample(
        new Date(createdAt),
        StateOfMindKind.momentaryEmotion,
        valence,
        emotions.map((emotion) => StateOfMindLabel[LABEL_NAMES[emotion] ?? emotion]),
        [],
        createSyncMetadata(id, version),
      );
    },

    /** Also resolves if no sample has this id. */
    async deleteMood(id) {
      await deleteObjects(MOOD_TYPE, {
        metadata: {
          withMetadataKey: SYNC_IDENTIFIER_KEY,
          operatorType: ComparisonPredicateOperator.equalTo,
          value: id,
        },
      });
    },
  };
}
