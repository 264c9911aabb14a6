import { STATUS_INTERVAL_MS } from '../domain/listening';
import { clampVoicePercent } from '../domain/voiceLevel';

const STATUS_EVENT = 'playbackStatusUpdate';
const MAX_VOICE_DRIFT_SEC = 1;
// Lock-screen controls require doNotMix, and Android stops background audio without the controls.
const AUDIO_MODE = {
  playsInSilentMode: true,
  shouldPlayInBackground: true,
  interruptionMode: 'doNotMix',
};

/** @returns {import('../domain/listening').PlaybackState} */
function getPlaybackState(status, player) {
  if (status.error) return 'failed';
  if (status.didJustFinish) return 'finished';
  // Android reports playing while it buffers.
  if (status.isBuffering) return 'buffering';
  if (status.playing) return 'playing';
  return player.paused ? 'paused' : 'buffering';
}

/** Without zero tolerances, iOS may seek to any nearby position. */
function seekPlayer(player, positionSec) {
  return player.seekTo(positionSec, 0, 0);
}

/** Reads the players, because a status event can be older than their current state. */
function synchronizeVoice(voice, music) {
  if (!music.playing) {
    voice.pause();
    return;
  }
  if (!voice.isLoaded) return;
  if (!voice.playing) voice.play();
  const positionSec = music.currentTime;
  if (Math.abs(voice.currentTime - positionSec) > MAX_VOICE_DRIFT_SEC) {
    seekPlayer(voice, positionSec);
  }
}

/**
 * Plays one session at a time on expo-audio players. The lock screen and interruptions act on the
 * music player, and a subliminal track's voice player follows it.
 */
export function createTrackPlayer({ createPlayer, setAudioMode }) {
  let track = null;

  function releaseTrack() {
    if (!track) return;
    const { music, voice, subscriptions } = track;
    track = null;
    subscriptions.forEach((subscription) => subscription.remove());
    music.clearLockScreenControls();
    for (const player of voice ? [voice, music] : [music]) {
      // remove() only unregisters a player; release() frees the native one and ends its output.
      player.remove();
      player.release();
    }
  }

  function subscribeToPlayers({ music, voice, subscriptions }, onStatus) {
    function reportStatus(status) {
      onStatus({ state: getPlaybackState(status, music), positionSec: status.currentTime });
    }

    subscriptions.push(
      music.addListener(STATUS_EVENT, (status) => {
        if (voice) synchronizeVoice(voice, music);
        reportStatus(status);
      }),
    );
    if (!voice) return;
    subscriptions.push(
      voice.addListener(STATUS_EVENT, (status) => {
        if (status.error) reportStatus(status);
        else if (status.playing && !music.playing) voice.pause();
      }),
    );
  }

  function setVoicePercent(percent) {
    if (track?.voice) track.voice.volume = clampVoicePercent(percent) / 100;
  }

  function pause() {
    track?.voice?.pause();
    track?.music.pause();
  }

  return {
    setVoicePercent,
    pause,

    /**
     * Replaces the current track and plays session from startSec. onStatus receives a
     * PlaybackStatus on every change, and every STATUS_INTERVAL_MS during playback.
     */
    async startTrack({ session, startSec, voicePercent, onStatus }) {
      // No pause() first: on iOS it deactivates the audio session 100 ms later, which would stop
      // the new track if that is still loading. The voice keeps it active for the same reason.
      releaseTrack();
      const options = { updateInterval: STATUS_INTERVAL_MS };
      const music = createPlayer(session.audioFile, options);
      track = { music, voice: null, subscriptions: [] };
      if (session.voiceFile) {
        track.voice = createPlayer(session.voiceFile, { ...options, keepAudioSessionActive: true });
      }
      setVoicePercent(voicePercent);
      subscribeToPlayers(track, onStatus);

      await Promise.all([setAudioMode(AUDIO_MODE), startSec > 0 && seekPlayer(music, startSec)]);
      if (track?.music !== music) return;
      music.setActiveForLockScreen(
        true,
        { title: session.title, artist: 'Stillmere' },
        { showSeekBackward: true, showSeekForward: true },
      );
      music.play();
    },

    /** Throws on iOS while another app, such as a call, holds the audio session. */
    play() {
      track?.music.play();
    },

    async seekTo(positionSec) {
      if (track) await seekPlayer(track.music, positionSec);
    },

    /** Pausing first hands the audio session back to other apps. */
    stopTrack() {
      pause();
      releaseTrack();
    },
  };
}
