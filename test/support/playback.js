import { act } from '@testing-library/react-native';
import { SESSIONS } from '../../frontend/content/catalog';
import { advanceTimers, openTab, pressControl } from './app';

const SEGMENT_LABELS = { meditation: 'Meditation', hypnosis: 'Hypnosis', subliminal: 'Subliminal' };

export function findSessionOfKind(kind) {
  return SESSIONS.find((session) => session.kind === kind);
}

export async function openSessionFromLibrary(session) {
  await openTab('Library');
  await pressControl(SEGMENT_LABELS[session.kind], 'tab');
  await pressControl(session.title);
}

/** Plays the open track, and lets the resulting writes and renders finish. */
export async function playAudio(services, seconds) {
  act(() => services.audio.playFor(seconds));
  await advanceTimers();
}
