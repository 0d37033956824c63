import { setAudioModeAsync } from 'expo-audio';

/** Call before playing. Lock-screen controls need `doNotMix`, and Android ends background sound without them. */
export function prepareAudioSession(): Promise<void> {
  return setAudioModeAsync({
    shouldPlayInBackground: true,
    playsInSilentMode: true,
    interruptionMode: 'doNotMix',
  });
}
