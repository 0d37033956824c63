// Keeps one whole export, so that the web app reopens offline. Downloads have a cache of their own.
declare const FILES: string[];
declare const VERSION: string;

interface LifeEvent extends Event {
  request: Request;
  waitUntil(work: Promise<unknown>): void;
  respondWith(response: Promise<Response>): void;
}

const CACHE = `app-${VERSION}`;
const on = (type: string, listener: (event: LifeEvent) => void): void =>
  self.addEventListener(type, listener as EventListener);

on('install', (event) => {
  const requests = FILES.map((file) => new Request(file, { cache: 'no-cache' }));
  event.waitUntil(caches.open(CACHE).then((cache) => cache.addAll(requests)));
});

// A new version takes over only when every tab of the old one has closed, so no tab loses its files.
on('activate', (event) => {
  const outdated = (names: string[]): string[] =>
    names.filter((name) => name.startsWith('app-') && name !== CACHE);
  event.waitUntil(
    caches.keys().then((names) => Promise.all(outdated(names).map((name) => caches.delete(name)))),
  );
});

on('fetch', (event) => {
  const { origin, pathname } = new URL(event.request.url);
  const navigates = event.request.mode === 'navigate';
  if (origin !== location.origin || !(navigates || FILES.includes(pathname))) return;
  const file = navigates ? '/' : pathname;
  event.respondWith(
    caches.match(file, { cacheName: CACHE, ignoreVary: true }).then((kept) => kept ?? fetch(event.request)),
  );
});
