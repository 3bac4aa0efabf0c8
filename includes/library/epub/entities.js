import { decodeHTML, decodeHTMLAttribute } from 'entities/decode';

import { unreadable } from './unreadable.js';

const DECLARATION = /ENTITY\s+([\w.-]{1,32})\s+(?:"([^"]*)"|'([^']*)')/;
const REFERENCE = /&([\w.-]{1,32});/g;

/** Decodes HTML's entities and those that a file declares for itself, which may add up to `room` characters. */
export function createEntityDecoder(room) {
    const declared = new Map();

    function valueOf(reference, name) {
        const value = declared.get(name) ?? reference;

        room -= value.length - reference.length;

        if (room < 0) {
            throw unreadable('entities expand far beyond the size of the file');
        }

        return value;
    }

    const expand = text => declared.size > 0 ? text.replace(REFERENCE, valueOf) : text;

    return {
        declare(declaration) {
            const [, name, doubleQuoted, singleQuoted] = DECLARATION.exec(declaration) ?? [];

            if (name) {
                declared.set(name, expand(doubleQuoted ?? singleQuoted));
            }
        },
        inText: text => text.includes('&') ? decodeHTML(expand(text)) : text,
        inAttribute: value => value.includes('&') ? decodeHTMLAttribute(expand(value)) : value
    };
}
