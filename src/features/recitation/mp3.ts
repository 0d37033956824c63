const KILOBITS = {
  mpeg1: [0, 32, 40, 48, 56, 64, 80, 96, 112, 128, 160, 192, 224, 256, 320],
  mpeg2: [0, 8, 16, 24, 32, 40, 48, 56, 64, 80, 96, 112, 128, 144, 160],
};
const SAMPLE_RATES = [44100, 48000, 32000];
/** What divides the sample rate, by the header's version: MPEG 2.5, reserved, MPEG 2, MPEG 1. */
const RATE_DIVISORS = [4, 0, 2, 1];
const HEADER_BYTES = 4;

interface Frame {
  size: number;
  ms: number;
}

function frameAt(view: DataView, offset: number): Frame | null {
  if (offset + HEADER_BYTES > view.byteLength) return null;
  const header = view.getUint32(offset);
  const isLayer3 = header >>> 21 === 0x7ff && ((header >>> 17) & 3) === 1;
  const divisor = RATE_DIVISORS[(header >>> 19) & 3];
  const kilobits = (divisor === 1 ? KILOBITS.mpeg1 : KILOBITS.mpeg2)[(header >>> 12) & 15];
  const rate = SAMPLE_RATES[(header >>> 10) & 3];
  if (!isLayer3 || !divisor || !kilobits || !rate) return null;
  const samples = divisor === 1 ? 1152 : 576;
  const padding = (header >>> 9) & 1;
  return {
    size: Math.floor((samples * kilobits * 125 * divisor) / rate) + padding,
    ms: (samples * 1000 * divisor) / rate,
  };
}

function textAt(bytes: Uint8Array, start: number, length: number): string {
  return String.fromCharCode(...bytes.subarray(start, start + length));
}

function id3Size(bytes: Uint8Array): number {
  if (textAt(bytes, 0, 3) !== 'ID3') return 0;
  return 10 + bytes.subarray(6, 10).reduce((size, byte) => size * 128 + byte, 0);
}

/** The number of frames that a Xing or Info header in the first frame promises; 0 without one. */
function promisedFrames(bytes: Uint8Array, view: DataView, first: number): number {
  const found = textAt(bytes, first, 40).search(/Xing|Info/);
  const at = first + found;
  return found >= 0 && at + 12 <= bytes.length && view.getUint32(at + 4) & 1 ? view.getUint32(at + 8) : 0;
}

/** The length of a whole MP3 file. Null if it is none, lacks frames that it promises, or (by default) ends inside one. */
export function mp3DurationMs(bytes: Uint8Array, allowRaggedEnd = false): number | null {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  let offset = id3Size(bytes);
  let lastEnd = -1;
  let frames = 0;
  let promised = 0;
  let durationMs = 0;
  while (offset < bytes.length) {
    const frame = frameAt(view, offset);
    // Tags and padding can look like a header, so after them it takes two in a row.
    if (!frame || (offset !== lastEnd && !frameAt(view, offset + frame.size))) {
      offset += 1;
      continue;
    }
    if (frames++ === 0) promised = promisedFrames(bytes, view, offset);
    durationMs += frame.ms;
    lastEnd = offset += frame.size;
  }
  const cut = lastEnd > bytes.length || (bytes[lastEnd] === 0xff && bytes.length - lastEnd < HEADER_BYTES);
  return frames === 0 || (cut && !allowRaggedEnd) || frames < promised ? null : durationMs;
}
