import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { AUDIO_ASSETS } from '../content/audioAssets';
import { createTrackPlayer } from './trackPlayer';

export function createAudio() {
  return createTrackPlayer({
    createPlayer: (fileName, options) => createAudioPlayer(AUDIO_ASSETS[fileName], options),
    setAudioMode: setAudioModeAsync,
  });
}
