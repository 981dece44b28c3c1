// Serves the preview's stored files by URL, so that images load as they do from a phone's disk.

self.addEventListener('activate', (event) => event.waitUntil(self.clients.claim()));
self.addEventListener('message', (event) => event.waitUntil(self.clients.claim()));

self.addEventListener('fetch', (event) => {
  if (!new URL(event.request.url).pathname.startsWith('/preview-files/')) return;
  event.respondWith(
    caches
      .match(event.request.url)
      .then((response) => response ?? new Response('', { status: 404 })),
  );
});
