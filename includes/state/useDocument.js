import { useEffect, useState } from 'react';

import { progressOf } from '../library/positions';
import { timeToEnd } from '../player/estimate';
import { spokenWpm } from '../player/speed';
import { openAtPlace } from './openAtPlace';
import { useServices, useVoices } from './useServices';
import { useShownLibrary } from './useShown';

/** A document's body and the reader's place in it. `body` and `times` are null while it loads, and when it will not open. */
export function useDocument(document) {
    const { id } = document;
    const { library } = useServices();
    const position = useShownLibrary(state => state.positions[id]);
    const settings = useShownLibrary(state => state.settings);
    const speaking = useVoices(voices => voices.status === 'ready') && settings.ttsEnabled;
    const [{ body = null, place }, setOpened] = useState({});

    useEffect(() => {
        let isWanted = true;

        openAtPlace(library, id).catch(() => ({ place: null })).then(opened => isWanted && setOpened(opened));

        return () => {
            isWanted = false;
        };
    }, [library, id, position]);

    const isUnderWay = Boolean(place) && place.wordIndex > 0 && !place.finished;
    const timeFrom = wordIndex => timeToEnd(body, wordIndex, { ...settings, speaking });

    return {
        body,
        isDamaged: place === null,
        progress: progressOf(document, position),
        currentChapter: isUnderWay ? body.chapterAt(place.wordIndex).index : null,
        times: body && {
            wpm: speaking ? spokenWpm(settings.wpm) : settings.wpm,
            whole: timeFrom(0),
            left: isUnderWay ? timeFrom(place.wordIndex) : null
        }
    };
}
