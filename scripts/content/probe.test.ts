import { createServer } from 'node:http';

import { findDead } from './probe';

test('files and endless streams are alive; errors, web pages and silence are dead', async () => {
  const answers = {
    '/file': (response) => response.writeHead(206).end('x'),
    '/stream': (response) => response.write('sound'),
    '/gone': (response) => response.writeHead(404).end(),
    '/parked': (response) => response.writeHead(200, { 'content-type': 'text/html' }).end('<html>'),
    '/silent': () => undefined,
  };
  const server = createServer((request, response) => answers[request.url](response));
  await new Promise((resolve) => server.listen(0, '127.0.0.1', resolve));
  const base = `http://127.0.0.1:${server.address().port}`;

  const dead = await findDead(
    Object.keys(answers).map((path) => base + path),
    3000,
  );
  server.close();
  server.closeAllConnections();
  expect(Object.fromEntries(dead)).toEqual({
    [`${base}/gone`]: 'status 404',
    [`${base}/parked`]: 'a web page, not the file',
    [`${base}/silent`]: 'no answer',
  });
});
