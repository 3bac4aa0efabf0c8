import { spawnSync } from 'node:child_process';
import { mkdirSync, mkdtempSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { openBody } from '../../includes/text/body.js';
import { libraryFiles } from '../../scripts/library/catalog.js';
import { SOURCES } from '../../scripts/library/sources.js';
import { describeWithShared, sharedPath } from '../support/sharedData.js';

const UUID = /^[0-9a-f]{8}-[0-9a-f]{4}-5[0-9a-f]{3}-[89ab][0-9a-f]{3}-[0-9a-f]{12}$/;

let project;

const inProject = (...parts) => path.join(project, ...parts);

/** Runs the script in a temporary project. The source is always given, so that nothing is ever downloaded. */
function bundle({ source = inProject('texts'), flags = [] } = {}) {
    return spawnSync(process.execPath, [path.resolve('scripts/bundleLibrary.js'), ...flags], {
        cwd: project,
        env: { ...process.env, GUTENBERG_SOURCE: source },
        encoding: 'utf8'
    });
}

/** The generated catalog, with each asset's content in its place. */
function readCatalog() {
    const read = name => readFileSync(inProject('assets/library', name), 'utf8');

    return new Function('require', `${read('catalog.js').replace(/^export /gm, '')} return { works, missing };`)(read);
}

beforeEach(() => {
    project = mkdtempSync(path.join(tmpdir(), 'bundle-'));
    mkdirSync(inProject('assets'));
    mkdirSync(inProject('texts'));
    writeFileSync(inProject('assets/guide.txt'), '# Start\n\nTap to play.\n');
});

afterEach(() => rmSync(project, { recursive: true }));

test('with no usable Gutenberg file, the guide and Moby-Dick are bundled and the rest are named', () => {
    writeFileSync(inProject('texts/pg84.txt'), 'Some other book.');

    const { status, stderr } = bundle();
    const { works, missing } = readCatalog();

    expect(status).toBe(0);
    expect(works).toMatchObject([
        { title: 'Reading Guide', author: null, kind: 'article', wordCount: 3 },
        // Readers' saved positions hang on this id.
        { title: 'Moby-Dick', author: 'Herman Melville', kind: 'book', id: '12f56b69-1a57-53e5-b329-e926363d7bfb' }
    ]);
    expect(missing).toEqual(SOURCES.map(source => source.title));
    missing.forEach(title => expect(stderr).toContain(title));
    expect(stderr).toMatch(/Frankenstein: its opening words/);
});

test('Moby-Dick runs from its first chapter to its epilogue, with whole titles', () => {
    bundle();

    const body = openBody(readCatalog().works[1].assets.join(''));
    const titles = body.chapters.map(chapter => chapter.title);

    expect(titles).toHaveLength(136);
    expect([titles[0], titles[99], titles[135]]).toEqual(['1. Loomings', '100. Leg and Arm', 'Epilogue']);
    expect(titles[55]).toMatch(/Whaling Scenes$/);
    expect(titles[72]).toMatch(/Over Him$/);
    expect(body.word(0)).toBe('Call');
    expect(body.word(body.chapters[72].startWord)).toBe('It');
    expect(body.word(body.wordCount - 1)).toBe('orphan.');
});

test('a release with a source missing fails and writes no library', () => {
    const { status, stderr } = bundle({ flags: ['--release'] });

    expect(status).toBe(1);
    expect(stderr).toContain('Frankenstein');
    expect(readdirSync(inProject('assets'))).toEqual(['guide.txt']);
});

test('a rerun leaves the library alone until an input changes, and then keeps its ids and no stale file', () => {
    const identity = () => statSync(inProject('assets/library')).ino;

    bundle();

    const before = { identity: identity(), guide: readCatalog().works[0] };

    bundle();
    expect(identity()).toBe(before.identity);

    writeFileSync(inProject('assets/guide.txt'), 'Tap once more to pause.');
    writeFileSync(inProject('assets/library/stale.txt'), '');
    bundle();
    expect(readCatalog().works[0]).toMatchObject({ id: before.guide.id, wordCount: 5 });
    expect(readdirSync(inProject('assets/library'))).not.toContain('stale.txt');
});

test('a run that fails leaves the last library whole', () => {
    bundle();

    const before = readCatalog();

    rmSync(inProject('assets/guide.txt'));

    expect(bundle().status).toBe(1);
    expect(readCatalog()).toEqual(before);
});

test('two works that would share an id are refused', () => {
    const fable = title => ({ title, author: null, kind: 'fable', sections: [{ title: '', text: 'Once.' }] });

    expect(() => libraryFiles([fable('The Fox, Again'), fable('The fox again')], [])).toThrow('share the id');
});

describeWithShared('gutenberg', 'a release', () => {
    test('holds the guide, 12 novels, 50 poems and 283 fables in that order, each with its own id and a body that opens', () => {
        const { status } = bundle({ source: sharedPath('gutenberg'), flags: ['--release'] });
        const { works, missing } = readCatalog();
        const kinds = Object.entries({ article: 1, book: 12, poem: 50, fable: 283 }).flatMap(([kind, count]) => Array(count).fill(kind));

        expect(status).toBe(0);
        expect(missing).toEqual([]);
        expect(works.map(work => work.kind)).toEqual(kinds);
        expect(works.map(work => work.title)).not.toContain('The Blackamoor');
        expect(new Set(works.map(work => work.id).filter(id => UUID.test(id))).size).toBe(works.length);
        expect(works.map(work => openBody(work.assets.join('')).wordCount)).toEqual(works.map(work => work.wordCount));
    });
});
