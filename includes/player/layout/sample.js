const RUN_WORDS = 100;

/** Up to `count` evenly spread runs of words, as `[from, to]`. They cover a short range whole. */
export function sampleRuns(from, to, count) {
    const runs = Math.min(count, Math.ceil((to - from) / RUN_WORDS));

    return Array.from({ length: runs }, (_, run) => {
        const start = from + Math.floor(run * (to - from) / runs);

        return [start, Math.min(start + RUN_WORDS, from + Math.floor((run + 1) * (to - from) / runs))];
    });
}
