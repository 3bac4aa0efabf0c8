import { createServer } from 'node:http';

import sirv from 'sirv';

/** Serves a static web build to this machine only, and resolves with its address. Port 0 takes any free one. */
export function serve(folder, port) {
    const server = createServer(sirv(folder, { dev: true, etag: true }));

    return new Promise((resolve, reject) => {
        server.once('error', reject);
        server.listen(port, '127.0.0.1', () => resolve({ address: `http://localhost:${server.address().port}/`, server }));
    });
}
