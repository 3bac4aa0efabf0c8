import { createStore } from 'zustand/vanilla';

import { DEFAULT_SETTINGS } from './settings.js';
import { toStamp } from './stamps.js';

const BUNDLED_AT = toStamp(0);

function without(entries, id) {
    const { [id]: removed, ...rest } = entries;

    return rest;
}

/** The store that screens read, built from the records. `latest(kind, id)` includes records still being written. */
export function createView({ records, works, latest }) {
    const store = createStore(() => ({ documents: {}, positions: {}, settings: DEFAULT_SETTINGS, saveFailed: false, unreadable: 0 }));

    // A tombstone counts even when its contents are damaged.
    const isDeleted = id => !works.has(id) && records.has('delete', id);

    function documentOf(id) {
        const work = works.get(id);
        const source = work ?? records.get('document', id);

        if (!source || isDeleted(id)) {
            return null;
        }
        const visibility = work && records.get('visibility', id);

        return {
            id,
            title: source.title,
            author: source.author,
            kind: source.kind,
            origin: work ? 'bundled' : source.origin,
            wordCount: source.wordCount,
            hidden: visibility?.hidden ?? false,
            createdAt: work ? BUNDLED_AT : source.createdAt,
            updatedAt: work ? visibility?.updatedAt ?? BUNDLED_AT : source.updatedAt,
            lastOpenedAt: latest('opened', id)?.updatedAt ?? null
        };
    }

    const change = (part, id, value) => store.setState(state => ({ [part]: { ...state[part], [id]: value } }));

    return {
        store,
        isDeleted,
        documentOf,

        showAll() {
            const documents = [...works.keys(), ...records.all('document').map(({ id }) => id)].map(documentOf).filter(Boolean);
            const positions = records.all('position').filter(({ documentId }) => !isDeleted(documentId));

            store.setState({
                documents: Object.fromEntries(documents.map(document => [document.id, document])),
                positions: Object.fromEntries(positions.map(position => [position.documentId, position])),
                settings: { ...DEFAULT_SETTINGS, ...Object.fromEntries(records.all('settings').map(({ name, value }) => [name, value])) },
                unreadable: records.countUnreadable()
            });
        },

        showDocument(id) {
            const document = documentOf(id);

            if (document) {
                change('documents', id, document);
            }
        },

        showPosition: position => change('positions', position.documentId, position),
        showSettings: patch => store.setState(({ settings }) => ({ settings: { ...settings, ...patch } })),
        showDeleted: id => store.setState(state => ({ documents: without(state.documents, id), positions: without(state.positions, id) })),

        showSaveFailed(saveFailed) {
            if (saveFailed !== store.getState().saveFailed) {
                store.setState({ saveFailed });
            }
        }
    };
}
