import { runExpo } from './expo';
import { mirror } from './mirror';

const servesMirror = mirror !== null && !process.env.EXPO_PUBLIC_CONTENT_BASE_URL;
if (servesMirror) console.log(`Serving downloads from ${mirror}`);

runExpo(
  ['start', '--web', ...process.argv.slice(2)],
  servesMirror && mirror
    ? {
        SERVED_MIRROR: mirror,
        EXPO_PUBLIC_CONTENT_BASE_URL: '/mirror',
        // The reciter of whom the mirror holds the most.
        EXPO_PUBLIC_DEFAULT_RECITER: 'salama',
      }
    : {},
);
