import DateTimePicker from '@react-native-community/datetimepicker';
import { registerRootComponent } from 'expo';
import { randomUUID } from 'expo-crypto';
import * as SplashScreen from 'expo-splash-screen';
import { createCoachClient } from './api/coachClient';
import { App } from './App';
import { createAppState } from './device/appState';
import { createAudio } from './device/audio';
import { createAuthentication } from './device/authentication';
import { createCipher } from './device/cipher';
import { createClock } from './device/clock';
import { createFiles } from './device/files';
import { createHaptics } from './device/haptics';
import { createHealthSink } from './device/healthSink';
import { createLinks } from './device/links';
import { createLocale } from './device/locale';
import { createNetwork } from './device/network';
import { createReminders } from './device/reminders';
import { openConnection } from './device/sqlite';
import { createWidgets } from './device/widgets';

const services = {
  openConnection,
  createId: randomUUID,
  DateTimePicker,
  coachClient: createCoachClient({
    baseUrl: process.env.EXPO_PUBLIC_RELAY_URL,
    isRelease: !__DEV__,
  }),
  appState: createAppState(),
  audio: createAudio(),
  authentication: createAuthentication(),
  cipher: createCipher(),
  clock: createClock(),
  files: createFiles(),
  haptics: createHaptics(),
  healthSink: createHealthSink(),
  links: createLinks(),
  locale: createLocale(),
  network: createNetwork(),
  reminders: createReminders(),
  widgets: createWidgets(),
};

SplashScreen.preventAutoHideAsync();
registerRootComponent(() => <App services={services} />);
