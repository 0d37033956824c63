import { readFileSync } from 'node:fs';
import { createServer, type Server } from 'node:http';

import serveStatic from 'serve-static';

/** Serves the export as a plain static host would: files, folder indexes and 404.html, with no rewriting. */
export function createStaticHost(folder: string): Server {
  const serve = serveStatic(folder, { dotfiles: 'allow' });
  return createServer((request, response) =>
    serve(request, response, () =>
      response.writeHead(404, { 'content-type': 'text/html' }).end(readFileSync(`${folder}/404.html`)),
    ),
  );
}
