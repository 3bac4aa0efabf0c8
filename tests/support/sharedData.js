import { existsSync } from 'node:fs';
import path from 'node:path';

/** The path of optional outside test data, which sits in a `shared` folder beside the checkout. */
export const sharedPath = (...parts) => path.resolve('..', 'shared', ...parts);

/** `describe` when that data is present, and a skipped group that says what it needs when not. */
export function describeWithShared(folder, name, body) {
    (existsSync(sharedPath(folder)) ? describe : describe.skip)(`${name} (needs ../shared/${folder})`, body);
}
