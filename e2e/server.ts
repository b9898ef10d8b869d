import { once } from 'node:events';
import { createServer } from 'node:http';

import sirv from 'sirv';

/** A plain static host for one of the builds, with no rewrite rules. */
export async function serve(build, basePath = '') {
  let files;
  const publish = (name) => (files = sirv(`.builds/${name}`, { dev: true, etag: true }));
  publish(build);

  const server = createServer((request, response) => {
    if (!request.url.startsWith(`${basePath}/`)) return response.writeHead(404).end();
    request.url = request.url.slice(basePath.length);
    files(request, response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${server.address().port}${basePath}/`,
    publish,
    stop() {
      server.close();
      server.closeAllConnections();
    },
  };
}
