import { useCallback, useEffect, useRef, useState } from 'react';

import { t } from '../appearance/strings';
import { clock } from '../device/clock';
import { ImportRefusal } from '../library/ImportRefusal';
import { MAX_TITLE_LENGTH } from '../library/schemas';
import { fromClipboard, fromPicker, fromShare } from './importSources';
import { useSaving } from './useSaving';
import { useServices } from './useServices';

const SLICE_MS = 30;

/** A function for long work to await often. It hands the thread back, after calling `beforeRest`, once a slice of time has passed. */
function pacer(turns) {
    let sliceStart = clock.now();

    return async beforeRest => {
        if (clock.now() - sliceStart >= SLICE_MS) {
            beforeRest?.();
            await turns.take();
            sliceStart = clock.now();
        }
    };
}

/**
 * Turns a source into a draft and saves it. `progress` is null unless work is under way. A refusal keeps the earlier
 * draft. So does a share, which the reader may have sent without the draft in sight: it waits as `offered`.
 * `saved` is the stored draft's `id`, and the `share` that was the latest when Save was pressed.
 */
export function useImport(share) {
    const { library, turns } = useServices();
    const saving = useSaving();
    const latestJob = useRef(null);
    const [{ draft, offered }, setDrafts] = useState({ draft: null, offered: null });
    const [progress, setProgress] = useState(null);
    const [refusal, setRefusal] = useState(null);
    const [saved, setSaved] = useState(null);

    const prepare = useCallback(async (source, isShared = false) => {
        const job = {};
        const pace = pacer(turns);

        async function onProgress(fraction) {
            if (latestJob.current !== job) {
                throw new Error('This import was abandoned.');
            }
            await pace(() => setProgress(fraction));
        }

        latestJob.current = job;

        const outcome = await source(onProgress).then(
            result => ({ result }),
            error => ({ code: error instanceof ImportRefusal ? error.code : 'unreadable' })
        );

        if (latestJob.current === job) {
            setProgress(null);
            setRefusal(outcome.code ? t(`refusals.${outcome.code}`) : null);
            if (outcome.result) {
                const made = { ...outcome.result, title: outcome.result.title.slice(0, MAX_TITLE_LENGTH) };

                setDrafts(before => (isShared && before.draft ? { ...before, offered: made } : { draft: made, offered: null }));
            }
        }
    }, [turns]);

    useEffect(() => {
        if (share) {
            prepare(fromShare(share), true);
        }

        return () => {
            latestJob.current = null;
        };
    }, [share, prepare]);

    return {
        draft,
        offered: saving.isSaving || saved ? null : offered,
        progress,
        refusal,
        saved,
        isSaving: saving.isSaving,
        saveError: saving.error,
        pick: () => prepare(fromPicker),
        paste: () => prepare(fromClipboard),
        answerOffer: isTaken => setDrafts({ draft: isTaken ? offered : draft, offered: null }),
        setTitle: title => setDrafts({ draft: { ...draft, title }, offered }),
        save: () => !saved && saving.attempt(async () => setSaved({ id: (await library.addDocument(draft, pacer(turns))).id, share }))
    };
}
