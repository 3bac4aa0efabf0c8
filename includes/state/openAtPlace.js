import { locate } from '../library/positions';

/** A document's body, with the reader's place in it loaded. `place` is null if the text is damaged just there. */
export async function openAtPlace(library, id) {
    const body = await library.openBody(id);
    let position;
    let place;

    // The other device may move the position while the words are being read.
    do {
        position = library.store.getState().positions[id];
        place = await locate(body, position).catch(() => null);
    } while (position !== library.store.getState().positions[id]);

    return { body, place };
}
