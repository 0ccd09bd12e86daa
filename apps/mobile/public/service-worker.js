// The build fills this in. Each name holds a hash of its content, so a cached copy is never stale.
const BUILT_FILES = [];
const PAGE = '/';
const CACHE = 'preview';

async function keepBuiltFiles() {
  const cache = await caches.open(CACHE);
  await cache.addAll([PAGE, ...BUILT_FILES]);
  for (const request of await cache.keys()) {
    const { pathname } = new URL(request.url);
    if (pathname !== PAGE && !BUILT_FILES.includes(pathname)) await cache.delete(request);
  }
  await self.skipWaiting();
}

self.addEventListener('install', event => event.waitUntil(keepBuiltFiles()));
self.addEventListener('activate', event => event.waitUntil(self.clients.claim()));

// Train data is left alone: the app has its own cache, and must notice being offline.
self.addEventListener('fetch', event => {
  const { pathname } = new URL(event.request.url);
  const cached = () => caches.match(pathname, { ignoreVary: true });
  if (pathname === PAGE) event.respondWith(fetch(event.request).catch(cached));
  if (BUILT_FILES.includes(pathname)) event.respondWith(cached().then(copy => copy ?? fetch(event.request)));
});
