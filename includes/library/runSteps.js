/** Runs a generator to its result, awaiting `onProgress` with each fraction it yields so that the caller can free the thread. */
export async function runSteps(steps, onProgress) {
    let step = steps.next();

    while (!step.done) {
        await onProgress?.(step.value);
        step = steps.next();
    }

    return step.value;
}
