import { registerRootComponent } from 'expo';
import { randomUUID } from 'expo-crypto';
import { enableScreens } from 'react-native-screens';
import { App } from '../frontend/App';
import { createAppState } from '../frontend/device/appState';
import { createHaptics } from '../frontend/device/haptics';
import { createLocale } from '../frontend/device/locale';
import { openPreviewConnection } from './previewConnection';
import { createPreviewAudio } from './standIns/audio';
import { createPreviewAuthentication } from './standIns/authentication';
import { createPreviewCipher } from './standIns/cipher';
import { createPreviewClock } from './standIns/clock';
import { createPreviewCoachClient } from './standIns/coachClient';
import { PreviewDateTimePicker } from './standIns/DateTimePicker';
import { createPreviewFiles } from './standIns/files';
import { createPreviewHealthSink } from './standIns/healthSink';
import { createPreviewLinks } from './standIns/links';
import { createPreviewNetwork } from './standIns/network';
import { createPreviewReminders } from './standIns/reminders';
import { createPreviewWidgets } from './standIns/widgets';

// The query string selects sample data and the behavior of stand-ins; README.md lists the options.
const options = new URLSearchParams(window.location.search);
const clock = createPreviewClock(options);

const services = {
  openConnection: () => openPreviewConnection(options, clock),
  createId: randomUUID,
  DateTimePicker: PreviewDateTimePicker,
  coachClient: createPreviewCoachClient(options),
  clock,
  appState: createAppState(),
  haptics: createHaptics(),
  locale: createLocale(),
  audio: createPreviewAudio(options),
  authentication: createPreviewAuthentication(options),
  cipher: createPreviewCipher(options),
  files: createPreviewFiles(options),
  healthSink: createPreviewHealthSink(options),
  links: createPreviewLinks(options),
  network: createPreviewNetwork(options),
  reminders: createPreviewReminders(options),
  widgets: createPreviewWidgets(options),
};

// Detaches inactive screens, as on a phone. In a browser they would stay focusable.
enableScreens();
// A phone's multiline fields grow with their text, and its fields have no outline.
document.head.insertAdjacentHTML(
  'beforeend',
  '<style>textarea { field-sizing: content } input, textarea { outline: none }</style>',
);
registerRootComponent(() => <App services={services} />);
