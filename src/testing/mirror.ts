import { readFileSync } from 'node:fs';

import { mirror } from '../../scripts/mirror';
import { rehost } from '../lib/rehost';

/** For tests of content that only the mirror can supply on loopback. */
export const describeWithMirror = mirror ? describe : describe.skip;

export function readMirrored(publicUrl) {
  return readFileSync(rehost(publicUrl, mirror));
}
