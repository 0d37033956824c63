import type { IncomingMessage, ServerResponse } from 'node:http';

/** One silent MP3 frame: MPEG-1 layer III, 320 kbit/s, 48 kHz, mono. It lasts 24 ms. */
const FRAME = Buffer.concat([Buffer.from([0xff, 0xfb, 0xe4, 0xc0])], 960);

function mp3(seconds: number) {
  return Buffer.alloc(Math.round(seconds / 0.024) * FRAME.length, FRAME);
}

/** Answers as a station does, with no length, and stalls after so many seconds of sound. */
export function serveLive(response: ServerResponse, seconds: number) {
  response.writeHead(200, { 'content-type': 'audio/mpeg' }).write(mp3(seconds));
}

/** Answers as a static host does, with byte ranges, which seeking needs. */
export function serveRecording(seconds: number) {
  const file = mp3(seconds);
  return (response: ServerResponse, _mirrored: unknown, request: IncomingMessage) => {
    const start = Number(/\d+/.exec(request.headers.range ?? '0')![0]);
    response.writeHead(206, {
      'accept-ranges': 'bytes',
      'content-length': file.length - start,
      'content-range': `bytes ${start}-${file.length - 1}/${file.length}`,
    });
    response.end(file.subarray(start));
  };
}
