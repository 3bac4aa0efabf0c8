/** Returns a function that runs async jobs one after another. A job that fails rejects for its own caller only. */
export function createSerial() {
    let last = Promise.resolve();

    return job => {
        const result = last.then(job);

        last = result.catch(() => {});

        return result;
    };
}
