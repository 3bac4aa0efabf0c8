import { toStamp } from '../library/stamps.js';
import { createRetries } from './retries.js';

// Two minutes in all. An app that is closed greets in its turn when it opens.
const REPEATS = 5;

/** This device's hello, repeated until it is acknowledged. It tells the other device who is there and listening. */
export function createGreeting({ clock, send }) {
    const retries = createRetries(clock, repeat);
    let hello = null;
    let count = 0;

    function end() {
        retries.forget(hello);
        hello = null;
    }

    function repeat() {
        send('hello', hello);

        if (retries.timeoutsOf(hello) > REPEATS) {
            end();
        }
    }

    return {
        begin({ resendAll = false } = {}) {
            end();
            count += 1;
            hello = { id: String(count), updatedAt: toStamp(clock.date()), resendAll };
            retries.watch(hello);
            send('hello', hello);
        },

        end,
        isAnsweredBy: ({ type, id, updatedAt }) => type === 'hello' && id === hello?.id && updatedAt === hello.updatedAt,
        hasTimedOut: () => retries.timeoutsOf(hello) > 0
    };
}
