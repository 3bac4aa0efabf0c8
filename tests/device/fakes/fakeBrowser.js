import { readFileSync } from 'node:fs';
import { BroadcastChannel } from 'node:worker_threads';

import { transformSync } from '@babel/core';

const compiled = new Map();

// Each page needs a `window` of its own, which Jest's module registry cannot give.
function evaluate(name, page) {
    if (!compiled.has(name)) {
        const options = { configFile: false, plugins: ['@babel/plugin-transform-modules-commonjs'] };

        compiled.set(name, transformSync(readFileSync(`includes/device/${name}.js`, 'utf8'), options).code);
    }

    const exports = {};
    const load = other => (other === './host' ? { host: page.host } : evaluate(other, page));

    new Function('exports', 'require', 'window', 'BroadcastChannel', compiled.get(name))(exports, load, page.window, page.Channel);

    return exports;
}

/** One browser profile: its pages share localStorage and, through Node's own BroadcastChannel, their channels. */
export function createFakeBrowser() {
    const storage = new Map();
    const pages = new Set();

    function openPage(device, file) {
        const channels = [];
        const window = Object.assign(new EventTarget(), { navigator: {}, document: new EventTarget() });
        const page = {
            window,
            host: { name: device, isWatch: device !== 'phone' },
            Channel: class extends BroadcastChannel {
                constructor(name) {
                    super(name);
                    channels.push(this);
                }
            },
            fire(type, fields) {
                const event = Object.assign(new Event(type, { cancelable: true }), fields);

                window.dispatchEvent(event);

                return event;
            },
            close() {
                page.fire('pagehide');
                channels.forEach(channel => channel.close());
                pages.delete(page);
            }
        };
        const tellOthers = () => setImmediate(() => pages.forEach(other => other !== page && other.fire('storage')));

        window.localStorage = {
            getItem: key => storage.get(key) ?? null,
            setItem: (key, value) => storage.set(key, value) && tellOthers(),
            removeItem: key => storage.delete(key) && tellOthers()
        };
        pages.add(page);

        return Object.assign(page, evaluate(file, page));
    }

    return { openPage, close: () => pages.forEach(page => page.close()) };
}
