// Serves the files that dev/platform/file-store.ts keeps in Cache Storage, so that their URIs work as image and
// audio sources, as file: URIs do on a phone.
self.addEventListener("install", () => self.skipWaiting());
self.addEventListener("message", (event) => event.waitUntil(self.clients.claim()));

self.addEventListener("fetch", (event) => {
  if (new URL(event.request.url).pathname.startsWith("/files/")) {
    // An empty body fails to decode, like a missing file, without a network error in the console.
    event.respondWith(caches.match(event.request.url).then((response) => response ?? new Response("")));
  }
});
