import { randomUUID } from 'node:crypto';
import { createCoachFake } from '../../dev/coachFake';
import { createFakeAppState } from '../fakes/appState';
import { createFakeAudio } from '../fakes/audio';
import { createFakeAuthentication } from '../fakes/authentication';
import { createFakeCipher } from '../fakes/cipher';
import { createFakeClock } from '../fakes/clock';
import { createFakeFiles } from '../fakes/files';
import { createFakeHealthSink } from '../fakes/healthSink';
import { createFakeLinks } from '../fakes/links';
import { createFakeNetwork } from '../fakes/network';
import { createFakeReminders } from '../fakes/reminders';
import { createFakeWidgets } from '../fakes/widgets';
import { createSqliteConnection } from './sqliteConnection';

const LOCALE_PREFERENCES = {
  languageTag: 'en-GB',
  regionCode: 'GB',
  uses24HourClock: true,
  firstWeekday: 1,
};

/** Real SQLite, exposed as services.connection, and a fake for every other service. */
export function createTestServices({ connection = createSqliteConnection(), ...overrides } = {}) {
  return {
    connection,
    openConnection: async () => connection,
    createId: randomUUID,
    // A host component, on which tests fire valueChange.
    DateTimePicker: 'DateTimePicker',
    coachClient: createCoachFake(),
    haptics: { playSelection() {} },
    locale: { getPreferences: () => LOCALE_PREFERENCES },
    appState: createFakeAppState(),
    audio: createFakeAudio(),
    authentication: createFakeAuthentication(),
    cipher: createFakeCipher(),
    clock: createFakeClock(),
    files: createFakeFiles(),
    healthSink: createFakeHealthSink(),
    links: createFakeLinks(),
    network: createFakeNetwork(),
    reminders: createFakeReminders(),
    widgets: createFakeWidgets(),
    ...overrides,
  };
}
