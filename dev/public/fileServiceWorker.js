// Serves /files/<path> from the origin private file system, so that a stored file has a plain URL.

async function readFile(pathname) {
  const names = pathname.slice(1).split('/').map(decodeURIComponent);
  const fileName = names.pop();
  let directory = await navigator.storage.getDirectory();
  for (const name of names) directory = await directory.getDirectoryHandle(name);
  return (await directory.getFileHandle(fileName)).getFile();
}

self.addEventListener('install', () => self.skipWaiting());

// A page that is new or was hard-reloaded has no controller until it is claimed.
self.addEventListener('message', (event) => event.waitUntil(self.clients.claim()));

self.addEventListener('fetch', (event) => {
  const { origin, pathname } = new URL(event.request.url);
  if (origin !== self.location.origin || !pathname.startsWith('/files/')) return;
  event.respondWith(
    readFile(pathname).then(
      (file) => new Response(file, { headers: { 'Cache-Control': 'no-store' } }),
      () => new Response(null, { status: 404 }),
    ),
  );
});
