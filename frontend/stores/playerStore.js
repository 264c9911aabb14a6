import { createStore } from 'zustand';
import { findSession } from '../content/catalog';
import { advanceListeningMeter, createListeningMeter, getListenedSec } from '../domain/listening';
import { isCountedSession } from '../domain/practice';
import { clampVoicePercent, DEFAULT_VOICE_PERCENT } from '../domain/voiceLevel';
import { createStoreHook } from './context';
import { createSessionLogWriter } from './sessionLogWriter';

export const usePlayerStore = createStoreHook('player');

// A divisor of 60, so that a process kill never loses a whole minute that was played.
const PROGRESS_INTERVAL_SEC = 5;

const IDLE_STATE = {
  /** The session that is playing, paused or failed; null when idle. */
  sessionId: null,
  isPlaying: false,
  hasFailed: false,
  positionSec: 0,
  /** {sessionLog, newBadgeCodes, streak} after a session, or {sessionLog, error}. */
  completion: null,
};

function buildSessionLog({ logId, session, startMoment, meter }) {
  return {
    id: logId,
    sessionId: session.id,
    startedAt: startMoment.instant,
    // The system clock can be set back during a session.
    endedAt: Math.max(meter.instant, startMoment.instant),
    localDate: startMoment.localDate,
    listenedSec: getListenedSec(meter),
    completed: meter.state === 'finished',
    healthSynced: false,
  };
}

function countProgressIntervals(meter) {
  return Math.floor(getListenedSec(meter) / PROGRESS_INTERVAL_SEC);
}

export function createPlayerStore({ database, services, events }) {
  const { audio, clock } = services;
  const logWriter = createSessionLogWriter({ database, services, events });
  // Outlives the audio until the Player closes, so that a failed save can be retried.
  let playback = null;

  function handleStatus(status) {
    const previousMeter = playback.meter;
    const { instant } = clock.getMoment();
    const meter = advanceListeningMeter(
      previousMeter,
      status,
      instant,
      playback.session.durationSec,
    );
    playback.meter = meter;
    store.setState({
      positionSec: meter.positionMs / 1000,
      isPlaying: status.state === 'playing' || status.state === 'buffering',
    });

    if (status.state === 'finished') {
      store.getState().endSession();
    } else if (status.state === 'failed') {
      handleFailure();
    } else if (
      isCountedSession(getListenedSec(meter)) &&
      countProgressIntervals(meter) > countProgressIntervals(previousMeter)
    ) {
      logWriter.saveProgress(buildSessionLog(playback));
    }
  }

  function handleFailure() {
    audio.stopTrack();
    store.setState({ isPlaying: false, hasFailed: true });
  }

  async function startAudio() {
    const startedPlayback = playback;
    const { positionSec: startSec, voicePercent } = store.getState();
    const isActive = () => playback === startedPlayback && store.getState().sessionId !== null;
    store.setState({ isPlaying: true, hasFailed: false });
    try {
      await audio.startTrack({
        session: playback.session,
        startSec,
        voicePercent,
        onStatus: (status) => isActive() && handleStatus(status),
      });
    } catch {
      if (isActive()) handleFailure();
    }
  }

  /** Logs the playback if it counts. The outcome is shown only while it is still the current one. */
  async function savePlayback(savedPlayback) {
    const sessionLog = buildSessionLog(savedPlayback);
    const completion = { sessionLog, newBadgeCodes: [] };
    try {
      if (isCountedSession(sessionLog.listenedSec)) {
        Object.assign(completion, await logWriter.saveLog(sessionLog));
      }
    } catch (error) {
      // Without a retry, the next appOpened logs the session from its stored progress.
      completion.error = error;
    }
    if (playback === savedPlayback) store.setState({ completion });
  }

  function resetPlayer() {
    playback = null;
    store.setState(IDLE_STATE);
    audio.stopTrack();
  }

  const store = createStore((set, get) => ({
    ...IDLE_STATE,
    voicePercent: DEFAULT_VOICE_PERCENT,

    /** The active session continues. Any other id ends it and, if the id is known, starts. */
    async openSession(sessionId) {
      if (sessionId === get().sessionId) return;
      const session = findSession(sessionId);
      if (!session) return get().closePlayer();

      const replacedPlayback = get().sessionId && playback;
      const startMoment = clock.getMoment();
      const meter = createListeningMeter(startMoment.instant);
      playback = { logId: services.createId(), session, startMoment, meter };
      set({ ...IDLE_STATE, sessionId });
      await Promise.all([startAudio(), replacedPlayback && savePlayback(replacedPlayback)]);
    },

    /** After a failure, loads the track again at the same position. */
    async resumeSession() {
      if (!get().sessionId) return;
      if (get().hasFailed) return startAudio();
      try {
        set({ isPlaying: true });
        audio.play();
      } catch {
        handleFailure();
      }
    },

    pauseSession() {
      set({ isPlaying: false });
      audio.pause();
    },

    /** Stops short of the end, because a paused iOS player does not report a seek to it as a finish. */
    async seekBy(offsetSec) {
      const { sessionId, positionSec: currentSec } = get();
      if (!sessionId) return;
      const lastSec = Math.max(playback.session.durationSec - 1, currentSec);
      const positionSec = Math.min(Math.max(currentSec + offsetSec, 0), lastSec);
      set({ positionSec });
      await audio.seekTo(positionSec);
    },

    setVoicePercent(percent) {
      set({ voicePercent: clampVoicePercent(percent) });
      audio.setVoicePercent(percent);
    },

    isSessionCounted: () =>
      get().sessionId !== null && isCountedSession(getListenedSec(playback.meter)),

    /** Stops the audio, logs the session if it counts, and sets completion. */
    async endSession() {
      if (!get().sessionId) return;
      set({ sessionId: null, isPlaying: false, hasFailed: false });
      audio.stopTrack();
      await savePlayback(playback);
    },

    retrySave: () => savePlayback(playback),

    /** As endSession, without a completion. */
    async closePlayer() {
      const activePlayback = get().sessionId && playback;
      resetPlayer();
      if (activePlayback) await savePlayback(activePlayback);
    },
  }));

  // Android can launch the app again in a process that is still playing, after a swipe from the
  // recent apps. That session is logged from its progress, like one that was killed.
  audio.stopTrack();
  // A failed recovery leaves the progress in place for the next appOpened.
  events.subscribe('appOpened', () => logWriter.recoverLogs(playback?.logId));
  events.subscribe('dataDeleting', resetPlayer);
  return store;
}
