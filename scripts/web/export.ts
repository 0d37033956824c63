import { copyFileSync } from 'node:fs';

import { runExpo } from '../expo';

runExpo(['export', '--platform', 'web', ...process.argv.slice(2)]);
copyFileSync('dist/index.html', 'dist/404.html');
