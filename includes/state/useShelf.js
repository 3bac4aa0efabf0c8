import { useMemo } from 'react';

import { missing } from '../../assets/library/catalog';
import { t } from '../appearance/strings';
import { progressOf } from '../library/positions';
import { phoneShelf, watchShelf } from '../library/shelves';
import { useShownLibrary } from './useShown';

export const missingWorksNote = missing.length > 0 ? t('library.missing', { titles: missing.join('; ') }) : null;

function whyEmpty(query, filter) {
    if (query.trim()) {
        return t('library.noMatches');
    }

    return t(filter === 'imports' ? 'library.noImports' : 'library.noWorks');
}

export function usePhoneShelf(query, filter) {
    const all = useShownLibrary(state => state.documents);
    const documents = useMemo(() => phoneShelf(all, { query, filter }), [all, query, filter]);

    return { documents, emptyText: whyEmpty(query, filter) };
}

export const useWatchShelf = () => useShownLibrary(state => watchShelf(state.documents));

/** Each row follows its own position, so that saving one touches no list. */
export const useProgress = document => useShownLibrary(state => progressOf(document, state.positions[document.id]));

/** What has gone wrong with storage, as lines for the reader. */
export function useStorageWarnings() {
    const saveFailed = useShownLibrary(state => state.saveFailed);
    const count = useShownLibrary(state => state.unreadable);

    return [saveFailed && t('trouble.cannotSave'), count > 0 && t('library.unreadable', { count })].filter(Boolean);
}
