import { createAudioPlayer } from 'expo-audio';
import { SESSIONS } from '../../frontend/content/catalog';
import { createAudio } from '../../frontend/device/audio';
import { createFakeAudio, createFakePlayer } from '../fakes/audio';

jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));
// Jest resolves every asset to the same value.
jest.mock('../../frontend/content/audioAssets', () => ({
  AUDIO_ASSETS: new Proxy({}, { get: (_, fileName) => `asset:${fileName}` }),
}));

const SUBLIMINAL_SESSION = SESSIONS.find((session) => session.kind === 'subliminal');
const TRACK = { session: SUBLIMINAL_SESSION, startSec: 0, voicePercent: 8, onStatus() {} };

async function startTrack(overrides) {
  const audio = createFakeAudio();
  const onStatus = jest.fn();
  await audio.startTrack({ ...TRACK, onStatus, ...overrides });
  return { audio, onStatus, music: audio.getMusicPlayer(), voice: audio.getVoicePlayer() };
}

test('both layers are loaded from bundled assets', async () => {
  const { audioFile, voiceFile } = SUBLIMINAL_SESSION;
  createAudioPlayer.mockImplementation((asset, options) => createFakePlayer(audioFile, options));
  await createAudio().startTrack(TRACK);
  expect(createAudioPlayer.mock.calls.map(([asset]) => asset)).toEqual([
    `asset:${audioFile}`,
    `asset:${voiceFile}`,
  ]);
});

test('a track plays in the background and in silent mode', async () => {
  const { audio } = await startTrack();
  expect(audio.mode).toEqual({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    interruptionMode: 'doNotMix',
  });
});

test('the lock screen shows the title and controls the music', async () => {
  const { music, voice } = await startTrack();
  expect(music.lockScreenMetadata.title).toBe(SUBLIMINAL_SESSION.title);
  expect(voice.lockScreenMetadata).toBeNull();
});

test.each([
  [100, 0.15],
  [Infinity, 0.15],
  [-5, 0],
  [NaN, 0],
])('rule 10: a voice level of %s gives a gain of %s', async (percent, expectedGain) => {
  const { audio, voice } = await startTrack();
  audio.setVoicePercent(percent);
  expect(voice.volume).toBe(expectedGain);
});

test('rule 10: the voice level is clamped from the start', async () => {
  const { voice } = await startTrack({ voicePercent: 80 });
  expect(voice.volume).toBe(0.15);
});

test('rule 9: pausing the music from outside the app pauses the voice', async () => {
  const { music, voice } = await startTrack();
  music.pause();
  expect(voice.playing).toBe(false);
});

test('rule 9: resuming the music from outside the app resumes the voice', async () => {
  const { music, voice } = await startTrack();
  music.pause();
  music.play();
  expect(voice.playing).toBe(true);
});

test('rule 10: a voice that the system resumes alone is paused again', async () => {
  const { music, voice } = await startTrack();
  music.pause();
  voice.play();
  expect(voice.playing).toBe(false);
});

test('rule 10: a late "playing" event does not start the voice without the music', async () => {
  const { music, voice } = await startTrack();
  music.pause();
  music.emitStatus({ playing: true });
  expect(voice.playing).toBe(false);
});

test('the voice follows a lock-screen seek', async () => {
  const { music, voice } = await startTrack();
  await music.seekTo(120);
  expect(voice.currentTime).toBe(120);
});

test('an error in the voice layer fails the track', async () => {
  const { voice, onStatus } = await startTrack();
  voice.emitStatus({ error: 'Decoder failed' });
  expect(onStatus.mock.lastCall[0].state).toBe('failed');
});

test.each([
  ['Android buffering', { playing: true, isBuffering: true }, 'buffering'],
  ['a player that was started and has no audio yet', { playing: false }, 'buffering'],
  ['the end of the file', { playing: false, didJustFinish: true }, 'finished'],
])('%s is reported as its playback state', async (_, status, expectedState) => {
  const { music, onStatus } = await startTrack();
  music.emitStatus(status);
  expect(onStatus.mock.lastCall[0].state).toBe(expectedState);
});

test('stopping releases both players and the lock screen', async () => {
  const { audio, music, voice } = await startTrack();
  audio.stopTrack();
  expect([music.isReleased, voice.isReleased]).toEqual([true, true]);
  expect(music.lockScreenMetadata).toBeNull();
});

test('a track that is stopped while it starts never plays', async () => {
  const audio = createFakeAudio();
  const start = audio.startTrack(TRACK);
  const music = audio.getMusicPlayer();
  audio.stopTrack();
  await start;
  expect(music.playing).toBe(false);
});
