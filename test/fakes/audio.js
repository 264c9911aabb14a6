import { SESSIONS, TIMERS } from '../../frontend/content/catalog';
import { createTrackPlayer } from '../../frontend/device/trackPlayer';

/** The part of expo-audio's AudioPlayer that the app uses. It emits a status on every change. */
export function createFakePlayer(fileName, { updateInterval }) {
  const listeners = new Set();
  const { durationSec } = [...SESSIONS, ...TIMERS].find((session) =>
    [session.audioFile, session.voiceFile].includes(fileName),
  );

  function setPlaying(playing) {
    if (player.playing === playing) return;
    player.playing = playing;
    player.emitStatus();
  }

  const player = {
    fileName,
    updateInterval,
    duration: durationSec,
    currentTime: 0,
    volume: 1,
    playing: false,
    isLoaded: true,
    isReleased: false,
    lockScreenMetadata: null,
    get paused() {
      return !player.playing;
    },
    play: () => setPlaying(true),
    pause: () => setPlaying(false),
    async seekTo(positionSec) {
      player.currentTime = positionSec;
      player.emitStatus();
    },
    addListener(eventName, listener) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
    setActiveForLockScreen(isActive, metadata) {
      player.lockScreenMetadata = metadata;
    },
    clearLockScreenControls() {
      player.lockScreenMetadata = null;
    },
    remove() {},
    release() {
      Object.assign(player, { playing: false, isReleased: true });
    },
    emitStatus(fields) {
      const { currentTime, playing } = player;
      listeners.forEach((listener) => listener({ currentTime, playing, ...fields }));
    },
  };
  return player;
}

/**
 * The app's own track player on fake native players. After opening the Player, call
 * `await act(async () => services.audio.playFor(70))`. Calling getMusicPlayer().pause() or
 * .seekTo() acts as the lock screen or an interruption does.
 */
export function createFakeAudio() {
  const players = [];
  const listOpenPlayers = () => players.filter((player) => !player.isReleased);
  const audio = {
    ...createTrackPlayer({
      createPlayer(fileName, options) {
        players.push(createFakePlayer(fileName, options));
        return players.at(-1);
      },
      async setAudioMode(mode) {
        audio.mode = mode;
      },
    }),
    mode: null,
    /** Both are undefined while no track is open. */
    getMusicPlayer: () => listOpenPlayers()[0],
    getVoicePlayer: () => listOpenPlayers()[1],

    /**
     * Plays that many seconds, with a status event at every update interval, and finishes at the
     * end of the track. Does nothing while paused. Advances neither the clock nor the timers.
     */
    playFor(seconds) {
      const [music, voice] = listOpenPlayers();
      for (let remainingSec = seconds; remainingSec > 0 && music?.playing;) {
        const stepSec = Math.min(music.updateInterval / 1000, remainingSec);
        remainingSec -= stepSec;
        music.currentTime = Math.min(music.currentTime + stepSec, music.duration);
        if (voice?.playing) voice.currentTime += stepSec;
        music.playing = music.currentTime < music.duration;
        music.emitStatus({ didJustFinish: !music.playing });
      }
    },
  };
  return audio;
}
