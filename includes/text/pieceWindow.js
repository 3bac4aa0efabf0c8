/**
 * For a stored body whose `pieces` stop at the offsets `ends` and come from `read(number)`, the part
 * that is in memory: the pieces of the last `load`, and those of the one before it,
 * which whatever is on screen may still be showing. `first` holds pieces that are already read, by number.
 */
export function createPieceWindow(pieces, first = []) {
    const { ends } = pieces;
    let latest = new Map(first.entries());
    let earlier = new Map();
    let queue = Promise.resolve();

    const held = number => latest.get(number) ?? earlier.get(number);

    function numberAt(offset) {
        let [low, high] = [0, ends.length - 1];

        while (low < high) {
            const middle = (low + high) >> 1;

            [low, high] = ends[middle] > offset ? [low, middle] : [middle + 1, high];
        }

        return low;
    }

    function numbersIn(from, to) {
        const start = numberAt(from);

        return Array.from({ length: numberAt(to - 1) - start + 1 }, (_, at) => start + at);
    }

    const has = (from, to) => numbersIn(from, to).every(held);

    async function replace(from, to) {
        const loaded = await Promise.all(numbersIn(from, to).map(async number => [number, held(number) ?? await pieces.read(number)]));

        [earlier, latest] = [latest, new Map(loaded)];
    }

    return {
        // The earlier pieces go at the next load, so only the latest can be counted on.
        keeps: (from, to) => numbersIn(from, to).every(number => latest.has(number)),
        fork: () => createPieceWindow(pieces),

        slice(from, to) {
            if (!has(from, to)) {
                throw new Error('These words were asked for before they were loaded.');
            }

            const numbers = numbersIn(from, to);
            const start = ends[numbers[0] - 1] ?? 0;

            return numbers.map(held).join('').slice(from - start, to - start);
        },

        /** Loads take turns, so that the last one asked for is the one that stays. */
        load(from, to) {
            const loading = queue.then(() => replace(from, to));

            queue = loading.catch(() => {});

            return loading;
        }
    };
}
