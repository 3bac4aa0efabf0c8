import { once } from 'node:events';
import { mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { createReader } from '../../scripts/library/gutenberg.js';
import { collectWorks } from '../../scripts/library/sources.js';

const BOOK = 'A café opened. Finis.';

function cut(text) {
    if (!text.endsWith('Finis.')) {
        throw new Error('it has no ending');
    }

    return [text];
}

const SOURCES = [1, 2, 3].map(id => ({ id, title: `Book ${id}`, cut }));
const serveBook = (request, response) => response.end(`\ufeff${BOOK}`);
const serveFirstWith = fault => (request, response) => (request.url.endsWith('pg1.txt') ? fault : serveBook)(request, response);

let cache, server, baseUrl, requests, respond;

const collect = ({ from = baseUrl, timeoutMs = 20000 } = {}) => collectWorks(SOURCES, createReader(from, { cache, timeoutMs }));
const cachedFiles = () => readdirSync(cache).flatMap(folder => readdirSync(path.join(cache, folder))).sort();

function stopServer() {
    server.closeAllConnections();

    return new Promise(resolve => server.close(resolve));
}

beforeEach(async () => {
    cache = mkdtempSync(path.join(tmpdir(), 'gutenberg-'));
    requests = [];
    respond = serveBook;
    server = createServer((request, response) => {
        requests.push(request.url);
        respond(request, response);
    });
    await once(server.listen(0, '127.0.0.1'), 'listening');
    baseUrl = `http://127.0.0.1:${server.address().port}/epub/`;
});

afterEach(async () => {
    await stopServer();
    rmSync(cache, { recursive: true });
});

test('each file is downloaded once, and later runs read the cache', async () => {
    const all = { works: [BOOK, BOOK, BOOK], missing: [] };

    expect(await collect()).toEqual(all);
    expect(await collect()).toEqual(all);
    expect(requests).toEqual(['/epub/1/pg1.txt', '/epub/2/pg2.txt', '/epub/3/pg3.txt']);
});

test('a file is asked for only when the one before it is stored', async () => {
    const storedAtRequest = [];

    respond = (request, response) => {
        storedAtRequest.push(cachedFiles().length);
        serveBook(request, response);
    };
    await collect();

    expect(storedAtRequest).toEqual([0, 1, 2]);
});

test('files from one base URL do not stand in for those of another', async () => {
    await collect();
    respond = (request, response) => response.end('Another edition. Finis.');

    expect((await collect({ from: `${baseUrl}mirror` })).works[0]).toBe('Another edition. Finis.');
});

test.each([
    ['an error status', 'status 503', (request, response) => response.writeHead(503).end(BOOK)],
    ['an error page with status 200', 'no ending', (request, response) => response.end('<html>Slow down</html>')],
    ['bytes that are not UTF-8', 'utf-8', (request, response) => response.end(Buffer.from(BOOK, 'latin1'))],
    ['a broken transfer', 'broke off', (request, response) => response.writeHead(200).write(BOOK, () => response.socket.end())]
])('%s is named, not cached, and tried again on the next run', async (name, reason, fault) => {
    respond = serveFirstWith(fault);

    expect(await collect()).toEqual({ works: [BOOK, BOOK], missing: [{ title: 'Book 1', reason: expect.stringContaining(reason) }] });
    expect(cachedFiles()).toEqual(['pg2.txt', 'pg3.txt']);

    respond = serveBook;

    expect((await collect()).missing).toEqual([]);
});

test('a whole file that will not cut is not downloaded again', async () => {
    respond = serveFirstWith((request, response) => response.end('Re-edited.\n*** END OF THE PROJECT GUTENBERG EBOOK 1 ***'));
    await collect();

    expect((await collect()).missing).toEqual([{ title: 'Book 1', reason: 'it has no ending' }]);
    expect(requests).toHaveLength(3);
});

test.each([
    ['never answers', () => {}],
    ['stalls in mid-file', (request, response) => response.writeHead(200).write('A caf')]
])('a host that %s is not asked for the rest', async (name, fault) => {
    respond = fault;

    const { missing } = await collect({ timeoutMs: 200 });

    expect(missing.map(({ reason }) => reason)).toEqual(SOURCES.map(() => expect.stringContaining('could not be reached')));
    expect(requests.filter(url => !url.endsWith('pg1.txt'))).toEqual([]);
    expect(cachedFiles()).toEqual([]);
});

test('cached files still serve when the host is gone', async () => {
    respond = serveFirstWith((request, response) => response.writeHead(404).end());
    await collect();
    await stopServer();

    expect(await collect()).toEqual({
        works: [BOOK, BOOK],
        missing: [{ title: 'Book 1', reason: expect.stringContaining('could not be reached') }]
    });
});
