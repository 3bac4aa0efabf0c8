import { fireEvent, screen } from '@testing-library/react-native';

import { pass, renderApp, VOICES } from '../support/renderApp';
import { draftOf } from '../support/testLibrary';
import { button, importsIn, listed, press, pressBackKey, readTo } from './steps';

const shows = text => expect(screen.getByText(text)).toBeVisible();

async function openNovel(options) {
    const app = await renderApp({ prepare: library => readTo(library, 'novel', 600), ...options });

    await press(/^The Long Tide/);

    return app;
}

async function openNote(damage) {
    const app = await renderApp({ prepare: library => library.addDocument(draftOf('Shopping')) });

    damage?.(app.storage);
    await press(/^Shopping/);

    return app;
}

test('shows the title, author, length, progress and chapters', async () => {
    await openNovel();

    ['The Long Tide', 'Ada Marsh', '1,200 words', '50% read'].forEach(shows);
    ['Ebb', 'Slack Water, You are here', 'Flood'].forEach(name => expect(button(name)).toBeVisible());
});

// The novel has 1,200 words, and every tenth ends a sentence.
test.each([
    ['without pauses', { wpm: 300, punctuationPause: false }, '4 min 0 s at 300 wpm', '2 min 0 s left'],
    ['with pauses', { wpm: 300 }, '4 min 24 s at 300 wpm', '2 min 12 s left'],
    ['at the limit of speech', { wpm: 600, ttsEnabled: true }, '3 min 0 s at 400 wpm', '1 min 30 s left']
])('estimates the time %s', async (_, settings, whole, left) => {
    await openNovel({ settings, voices: VOICES });

    [whole, left].forEach(shows);
});

test('does not count on speech that the device lacks', async () => {
    await openNovel({ settings: { wpm: 600, ttsEnabled: true, punctuationPause: false } });

    shows('2 min 0 s at 600 wpm');
});

test.each([
    ['Read', 'W600', '50% read'],
    ['Flood', 'W900', '75% read'],
    ['Restart from beginning', 'W0', '0% read']
])('%s opens the Player at %s', async (action, word, progress) => {
    await openNovel();
    await press(action);
    expect(screen.getByTestId('player-word')).toHaveTextContent(word);

    await pressBackKey();
    shows(progress);
});

test('a bundled work can be hidden, but not renamed or deleted', async () => {
    await openNovel();

    expect(button('Hide')).toBeEnabled();
    expect(screen.queryByText(/^(Rename|Delete)$/)).toBeNull();
});

test('a failed Hide says so and stays', async () => {
    const { storage } = await openNovel();

    storage.failWrites();
    await press('Hide');

    expect(screen.getByRole('alert')).toHaveTextContent(/Could not save/);
    shows('50% read');
});

test('Rename changes the title here and in the Library, and a failure keeps what was typed', async () => {
    const { storage } = await openNote();

    await press('Rename');
    fireEvent.changeText(screen.getByLabelText('Title'), 'Groceries');
    storage.failWrites();
    await press('Save');
    expect(screen.getByRole('alert')).toHaveTextContent(/Could not save/);

    storage.failWrites(Infinity);
    await press('Save');
    expect(screen.getByRole('heading', { name: 'Groceries' })).toBeVisible();

    await press('Back');
    expect(listed()).toContain('Groceries, Note, 0%');
});

describe('Delete', () => {
    async function confirm() {
        await press('Delete');
        fireEvent.press(screen.getAllByRole('button', { name: 'Delete' }).at(-1));
        await pass(500);
    }

    test('asks first', async () => {
        const { library } = await openNote();

        await press('Delete');
        await press('Cancel');
        expect(importsIn(library)).toHaveLength(1);

        await confirm();
        expect(importsIn(library)).toEqual([]);
        expect(listed()).toHaveLength(4);
    });

    test('works on a text that is damaged', async () => {
        const { library } = await openNote(({ disk }) => disk.files.forEach((_, name) => disk.files.set(name, 'garbled')));

        expect(screen.getByRole('alert')).toHaveTextContent(/missing or damaged/);
        expect(button('Read')).toBeDisabled();

        await confirm();
        expect(importsIn(library)).toEqual([]);
    });
});
