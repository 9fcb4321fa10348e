// Keeps the web app's files, so that it opens without a network. The build puts `VERSION` and `FILES` above this line.

async function keepFiles() {
  await (await caches.open(VERSION)).addAll(['/', ...FILES]);
}

async function dropOlderVersions() {
  const older = (await caches.keys()).filter((name) => name !== VERSION);
  await Promise.all(older.map((name) => caches.delete(name)));
}

async function pageOrKeptPage(request) {
  return fetch(request).catch(() => caches.match('/', { cacheName: VERSION, ignoreVary: true }));
}

async function keptFile(request) {
  return (await caches.match(request, { ignoreVary: true })) ?? fetch(request);
}

addEventListener('install', (event) => event.waitUntil(keepFiles()));
addEventListener('activate', (event) => event.waitUntil(dropOlderVersions().then(() => clients.claim())));
addEventListener('fetch', (event) => {
  const { request } = event;
  if (request.method !== 'GET') return;
  if (request.mode === 'navigate') event.respondWith(pageOrKeptPage(request));
  else if (FILES.includes(new URL(request.url).pathname)) event.respondWith(keptFile(request));
});
