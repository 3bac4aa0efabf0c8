import { createLabelReader } from './labels.js';
import { resolveLink } from './links.js';
import { unreadable } from './unreadable.js';

const CONTAINER = 'META-INF/container.xml';
const ENCRYPTION = 'META-INF/encryption.xml';
const METADATA = ['title', 'creator', 'language'];
const LANGUAGE_TAG = /^(?!und\b)[a-z]{2,3}(?:-[a-z\d]{1,8})*$/i;
const PAGE_TYPE = /html|dtbook|oeb1-document/;
const PAGE_NAME = /\.x?html?$/i;
const MEDIA_TYPE = /^(?:image|audio|video)\//;
const MAX_FALLBACKS = 16;

/** Where one attribute of each element called `element` leads, in a file whose links start at the top of the archive. */
async function readPaths(archive, path, element, attribute, onStep) {
    const paths = [];

    await archive.read(path, {
        open(name, attributes) {
            if (name === element && attributes[attribute]) {
                paths.push(resolveLink(attributes[attribute]).path);
            }
        }
    }, onStep);

    return paths;
}

async function readLists(archive, path, onStep) {
    const labels = createLabelReader();
    const lists = { metadata: {}, manifest: new Map(), spine: [] };

    await archive.read(path, {
        text: labels.text,
        open(name, attributes) {
            if (name === 'item') {
                lists.manifest.set(attributes.id, {
                    path: resolveLink(attributes.href ?? '', path).path,
                    type: attributes['media-type']?.toLowerCase() ?? '',
                    isNav: /(?:^|\s)nav(?:\s|$)/.test(attributes.properties ?? ''),
                    fallback: attributes.fallback
                });
            } else if (name === 'itemref' && attributes.linear?.trim() !== 'no') {
                lists.spine.push(attributes.idref);
            }

            return METADATA.includes(name) ? labels.start(label => lists.metadata[name] ||= label) : undefined;
        }
    }, onStep);

    return lists;
}

/** The path of the text that stands for a spine item, in a list that is empty for a picture or a recording. */
function pageFor(id, manifest) {
    const first = manifest.get(id);

    for (let item = first, hops = 0; item && hops <= MAX_FALLBACKS; hops += 1) {
        if (PAGE_TYPE.test(item.type) || PAGE_NAME.test(item.path)) {
            return [item.path];
        }
        item = item.fallback && manifest.get(item.fallback);
    }

    if (!MEDIA_TYPE.test(first?.type ?? '')) {
        throw unreadable(`the spine item ${id} is missing or is not text`);
    }

    return [];
}

/** Obfuscated fonts are listed as encrypted too, so what counts is whether a page is listed, not which cipher is named. */
async function refuseEncrypted(archive, pages, onStep) {
    const listed = archive.nameOf(ENCRYPTION) ? await readPaths(archive, ENCRYPTION, 'cipherreference', 'uri', onStep) : [];
    const encrypted = new Set(listed.map(archive.nameOf));

    if (pages.some(page => encrypted.has(page))) {
        throw unreadable('the text is encrypted');
    }
}

/** Reads what a book says of itself: `{ title, author, language, pages, contents }`, the last two as paths in the archive. */
export async function readPackage(archive, onStep) {
    const path = (await readPaths(archive, CONTAINER, 'rootfile', 'full-path', onStep))[0];

    if (!path) {
        throw unreadable('the container names no package');
    }

    const { metadata, manifest, spine } = await readLists(archive, path, onStep);
    const pages = spine.flatMap(id => pageFor(id, manifest)).map(page => archive.nameOf(page) ?? page);
    const items = [...manifest.values()];
    const contents = [items.find(item => item.isNav), items.find(item => item.type.includes('dtbncx') || /\.ncx$/i.test(item.path))];
    const language = metadata.language?.replaceAll('_', '-') ?? '';

    await refuseEncrypted(archive, pages, onStep);

    return {
        title: metadata.title || null,
        author: metadata.creator || null,
        language: LANGUAGE_TAG.test(language) ? language : null,
        pages,
        contents: contents.filter(Boolean).map(item => item.path)
    };
}
