const { setImmediate } = jest.requireActual('node:timers');

/** Lets promises, channels and the answers to their messages run to the end. */
export async function settle() {
    for (let turn = 0; turn < 20; turn++) {
        await new Promise(resolve => setImmediate(resolve));
    }
}
