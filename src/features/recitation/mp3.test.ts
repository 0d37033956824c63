import fc from 'fast-check';

import { fakeMp3 } from '@/testing/fake-playlist';
import { describeWithMirror, readMirrored } from '@/testing/mirror';

import { mp3DurationMs } from './mp3';
import { reciterById } from './reciters';

const join = (...parts) => new Uint8Array(Buffer.concat(parts.map((part) => Buffer.from(part))));

test('tags and padding around the frames do not count', () => {
  const id3 = join('ID3', [3, 0, 0, 0, 0, 1, 64], fakeMp3(48));
  expect(mp3DurationMs(join(id3, new Uint8Array(30), fakeMp3(2400), 'TAG', new Uint8Array(125)))).toBe(2400);
});

test('an empty file, a web page and a bare tag are no MP3', () => {
  for (const file of ['', '<!doctype html><p>Not found', 'ID3']) expect(mp3DurationMs(join(file))).toBeNull();
});

test('a cut inside any frame is noticed', () => {
  const file = fakeMp3(240);
  for (let size = 0; size < file.length; size++) {
    if (size % 96 !== 0) expect(mp3DurationMs(file.subarray(0, size))).toBeNull();
  }
});

describeWithMirror('real files', () => {
  const read = (id, name) => new Uint8Array(readMirrored(`${reciterById(id).audioBase}/${name}.mp3`));

  test('a file lasts as long as ffprobe reports', () => {
    const file = read('minshawi-mujawwad', '001002');
    expect(mp3DurationMs(file) / 1000).toBeCloseTo(13.06, 1);
  });

  test('a file that states its frames is refused when cut anywhere', () => {
    const file = read('salama', '001002');
    expect(mp3DurationMs(file)).toBeGreaterThan(1000);
    fc.assert(
      fc.property(fc.nat(file.length - 500), (size) => mp3DurationMs(file.subarray(0, size)) === null),
      { numRuns: 1000 },
    );
  });
});
