const SAMPLE_RATE = 8000;
const HEADER_BYTES = 44;

/** A silent WAV file: 8-bit mono PCM, in which the level of silence is 128. */
export function silentWav(durationMs: number): Uint8Array<ArrayBuffer> {
  const samples = 2 * Math.round((durationMs * SAMPLE_RATE) / 2000);
  const bytes = new Uint8Array(HEADER_BYTES + samples).fill(128, HEADER_BYTES);
  const view = new DataView(bytes.buffer);
  const write = (offset: number, text: string): void => bytes.set(new TextEncoder().encode(text), offset);
  write(0, 'RIFF');
  view.setUint32(4, bytes.length - 8, true);
  write(8, 'WAVEfmt ');
  view.setUint32(16, 16, true); // the format block's size
  view.setUint16(20, 1, true); // PCM
  view.setUint16(22, 1, true); // channels
  view.setUint32(24, SAMPLE_RATE, true);
  view.setUint32(28, SAMPLE_RATE, true); // bytes a second
  view.setUint16(32, 1, true); // bytes a sample
  view.setUint16(34, 8, true); // bits a sample
  write(36, 'data');
  view.setUint32(40, samples, true);
  return bytes;
}
