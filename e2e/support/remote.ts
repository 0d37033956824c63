import { existsSync, readFileSync } from 'node:fs';
import type { IncomingMessage, ServerResponse } from 'node:http';
import { createServer } from 'node:https';
import { setTimeout as sleep } from 'node:timers/promises';

import { generate } from 'selfsigned';

import { mirror } from '../../scripts/mirror';
import { rehost } from '../../src/lib/rehost';

type Handler = (response: ServerResponse, file: Buffer | null, request: IncomingMessage) => unknown;

const TYPES = { png: 'image/png', mp3: 'audio/mpeg', json: 'application/json' };

export function mirrored(url: string): Buffer | null {
  const file = mirror && rehost(url, mirror);
  return file && existsSync(file) ? readFileSync(file) : null;
}

/** Sends the start of the file under its full length, then cuts the connection. */
export const dropAt =
  (byte: number): Handler =>
  (response, file) => {
    response.writeHead(200, { 'content-length': file!.length });
    response.write(file!.subarray(0, byte), () => setTimeout(() => response.destroy(), 50));
  };

/** One loopback server that stands in for every public host: the browser resolves all names to it. */
export class Remote {
  requests: string[] = [];
  latencyMs = 0;
  offline = false;
  private rules: [RegExp, Handler][] = [];
  private server;
  port = 0;

  /** Answers matching addresses with `handler` in place of the mirror, until the result is called. */
  on(pattern: RegExp, handler: Handler) {
    const rule: [RegExp, Handler] = [pattern, handler];
    this.rules.unshift(rule);
    return () => void (this.rules = this.rules.filter((other) => other !== rule));
  }

  reset() {
    Object.assign(this, { requests: [], latencyMs: 0, offline: false, rules: [] });
    this.server.closeAllConnections();
  }

  async start() {
    const { cert, private: key } = await generate(undefined, { keyType: 'ec', algorithm: 'sha256' });
    this.server = createServer({ cert, key }, (request, response) => this.answer(request, response));
    await new Promise((resolve) => this.server.listen(0, '127.0.0.1', resolve));
    this.port = this.server.address().port;
  }

  stop() {
    this.server.close();
    this.server.closeAllConnections();
  }

  private async answer(request: IncomingMessage, response: ServerResponse) {
    // Chromium's own background calls arrive here too; the app's are cross-site.
    if (request.headers['sec-fetch-site'] !== 'cross-site') return response.destroy();
    const url = `https://${request.headers.host}${request.url}`;
    this.requests.push(url);
    if (this.offline) return response.destroy();
    await sleep(this.latencyMs);
    response.setHeader('access-control-allow-origin', '*');
    response.setHeader('content-type', TYPES[url.split('.').pop()!] ?? 'application/octet-stream');
    const file = mirrored(url);
    const handler = this.rules.find(([pattern]) => pattern.test(url))?.[1];
    if (handler) return handler(response, file, request);
    response.statusCode = file ? 200 : 404;
    response.end(file);
  }
}
