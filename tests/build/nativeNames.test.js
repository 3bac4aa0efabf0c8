// No compiler checks that JavaScript and Kotlin agree, so the names that cross between them are compared here.
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const MODULE = 'modules/reader-hardware/android/src/main';

const readAll = folder => readdirSync(folder, { withFileTypes: true })
    .filter(entry => entry.isFile())
    .map(entry => readFileSync(path.join(folder, entry.name), 'utf8'))
    .join('\n');
const namesIn = (source, pattern) => [...new Set(source.match(pattern))].sort();

const kotlin = readAll(`${MODULE}/java/app/speedreader/hardware`);
const javaScript = readAll('includes/device');

describe('the adapters and the native module', () => {
    it('use one module name', () => {
        expect(javaScript).toContain(`requireOptionalNativeModule('${kotlin.match(/\bName\("(\w+)"\)/)[1]}')`);
    });

    it('have the same functions', () => {
        const defined = namesIn(kotlin, /(?<=Function(<.+>)?\(")\w+/g);

        expect(namesIn(javaScript, /(?<=\bhardware\??\.)\w+(?=\()/g)).toEqual(['addListener', ...defined].sort());
    });

    it('have the same events, each one declared', () => {
        const declared = namesIn(kotlin.match(/\bEvents\(.+\)/)[0], /on[A-Z]\w+/g);

        expect(namesIn(kotlin, /(?<=\.emit\(\s*")\w+/g)).toEqual(declared);
        expect(namesIn(javaScript, /(?<=\bhardware\??\.addListener\(')\w+/g)).toEqual(declared);
    });

    it('send on the path that the listener service hears', () => {
        expect(readFileSync(`${MODULE}/AndroidManifest.xml`, 'utf8')).toContain(`android:pathPrefix=${kotlin.match(/PATH = (".+")/)[1]}`);
    });
});
