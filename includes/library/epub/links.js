function unescaped(text) {
    try {
        return decodeURIComponent(text);
    } catch {
        // A bare percent sign, as in "100%.xhtml": the link was never escaped.
        return text;
    }
}

/** Where `href` leads from the file at `from`: a path from the top of the archive, and a fragment that may be ''. */
export function resolveLink(href, from = '') {
    const [location, ...fragment] = href.trim().split('#');
    const target = unescaped(location).replaceAll('\\', '/');
    const steps = target.startsWith('/') ? [] : from.split('/').slice(0, -1);

    for (const step of target.split('/')) {
        if (step === '..') {
            steps.pop();
        } else if (step !== '.' && step !== '') {
            steps.push(step);
        }
    }

    return { path: location ? steps.join('/') : from, fragment: unescaped(fragment.join('#')) };
}

/** A path without the differences that zip tools and file systems bring in: escapes, slashes, case and Unicode form. */
export const loosePath = path => unescaped(path).replaceAll('\\', '/').replace(/^\//, '').normalize('NFC').toLowerCase();
