import JSZip from 'jszip';

export const CIPHERS = {
    aes: 'http://www.w3.org/2001/04/xmlenc#aes256-cbc',
    idpfFont: 'http://www.idpf.org/2008/embedding',
    adobeFont: 'http://ns.adobe.com/pdf/enc#RC'
};

const XML = '<?xml version="1.0" encoding="UTF-8"?>\n';
const CHAPTERS = [
    { title: 'The Harbour', body: '<h1>The Harbour</h1><p>The ferry left at dawn. Nobody waved.</p>' },
    { title: 'The Island', body: '<h1>The Island</h1><p>By noon the island had grown a church and three goats.</p>' }
];

/** A whole XHTML file around `body`. */
export const xhtml = body => `${XML}<html xmlns="http://www.w3.org/1999/xhtml" xmlns:epub="http://www.idpf.org/2007/ops">
<head><title>Page title</title></head>
<body>${body}</body>
</html>`;

/** An `encryption.xml` that lists `paths`, given from the top of the archive. */
export const encryptionList = (cipher, paths) => `${XML}<encryption xmlns="urn:oasis:names:tc:opendocument:xmlns:container">
${paths.map(path => `<EncryptedData xmlns="http://www.w3.org/2001/04/xmlenc#"><EncryptionMethod Algorithm="${cipher}"/>
<CipherData><CipherReference URI="${path}"/></CipherData></EncryptedData>`).join('\n')}
</encryption>`;

/** Repeatable bytes that look like ciphertext. */
export function noise(length) {
    let state = 1;

    return Uint8Array.from({ length }, () => (state = state * 48271 % 2147483647) >> 8);
}

const navList = entries => `<ol>${entries.map(({ title, href, children }) => (
    `<li><a href="${href}">${title}</a>${children ? navList(children) : ''}</li>`
)).join('\n')}</ol>`;

const navPoints = entries => entries.map(({ title, href, children = [] }) => (
    `<navPoint><navLabel><text>${title}</text></navLabel><content src="${href}"/>${navPoints(children)}</navPoint>`
)).join('\n');

const TABLES = {
    nav: entries => ({
        item: '<item id="toc" href="nav.xhtml" media-type="application/xhtml+xml" properties="nav"/>',
        files: { 'OEBPS/nav.xhtml': xhtml(`<nav epub:type="toc">${navList(entries)}</nav>`) }
    }),
    ncx: entries => ({
        item: '<item id="toc" href="toc.ncx" media-type="application/x-dtbncx+xml"/>',
        files: { 'OEBPS/toc.ncx': `${XML}<ncx xmlns="http://www.daisy.org/z3986/2005/ncx/"><navMap>${navPoints(entries)}</navMap></ncx>` }
    }),
    none: () => ({ item: '', files: {} })
};

/**
 * The files of a book, by path. With no options it is "The Ferry" by Ada Marsh: two chapters, 22 words.
 *
 * - `title`, `author`, `language`: null leaves one out.
 * - `chapters`: `[{ title, body, href, linear }]`, a file each, by default `OEBPS/chapter1.xhtml` and so on.
 * - `toc`: 'nav', 'ncx' or 'none'. `entries`: `[{ title, href, children }]`, by default one for each chapter with a title.
 * - `manifest`: more manifest markup. `spine`: markup in place of the spine's.
 * - `files`: more files or other contents, by path; null removes a file.
 */
export function epubFiles({
    title = 'The Ferry',
    author = 'Ada Marsh',
    language = 'en',
    chapters = CHAPTERS,
    toc = 'nav',
    entries,
    manifest = '',
    spine,
    files
} = {}) {
    const pages = chapters.map((chapter, index) => ({ id: `chapter${index + 1}`, href: `chapter${index + 1}.xhtml`, ...chapter }));
    const table = TABLES[toc](entries ?? pages.filter(page => page.title));
    const metadata = Object.entries({ title, creator: author, language }).filter(([, value]) => value !== null);

    return {
        mimetype: 'application/epub+zip',
        'META-INF/container.xml': `${XML}<container version="1.0" xmlns="urn:oasis:names:tc:opendocument:xmlns:container">
<rootfiles><rootfile full-path="OEBPS/content.opf" media-type="application/oebps-package+xml"/></rootfiles></container>`,
        'OEBPS/content.opf': `${XML}<package xmlns="http://www.idpf.org/2007/opf" version="${toc === 'ncx' ? '2.0' : '3.0'}">
<metadata xmlns:dc="http://purl.org/dc/elements/1.1/">${metadata.map(([name, value]) => `<dc:${name}>${value}</dc:${name}>`).join('')}</metadata>
<manifest>${table.item}${manifest}
${pages.map(({ id, href }) => `<item id="${id}" href="${href}" media-type="application/xhtml+xml"/>`).join('\n')}</manifest>
<spine>${spine ?? pages.map(({ id, linear = 'yes' }) => `<itemref idref="${id}" linear="${linear}"/>`).join('\n')}</spine>
</package>`,
        ...table.files,
        ...Object.fromEntries(pages.map(({ href, body }) => [`OEBPS/${href}`, xhtml(body)])),
        ...files
    };
}

/** An EPUB as a Uint8Array. Takes the options of `epubFiles`, and `compression`: 'DEFLATE' or 'STORE'. */
export function buildEpub({ compression = 'DEFLATE', ...book } = {}) {
    const zip = new JSZip();

    for (const [path, content] of Object.entries(epubFiles(book))) {
        if (content !== null) {
            // Given a string, jszip can split a surrogate pair between two of its chunks.
            zip.file(path, typeof content === 'string' ? new TextEncoder().encode(content) : content, {
                compression: path === 'mimetype' ? 'STORE' : compression,
                createFolders: false,
                date: new Date(Date.UTC(2027, 0, 1))
            });
        }
    }

    return zip.generateAsync({ type: 'uint8array' });
}

/** A book as DRM leaves it: readable metadata and contents, and chapters of ciphertext. */
export function buildEncryptedEpub() {
    const paths = ['OEBPS/chapter1.xhtml', 'OEBPS/chapter2.xhtml'];

    return buildEpub({
        files: { 'META-INF/encryption.xml': encryptionList(CIPHERS.aes, paths), ...Object.fromEntries(paths.map(path => [path, noise(512)])) }
    });
}
