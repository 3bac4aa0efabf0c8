import { act, fireEvent, screen } from '@testing-library/react-native';

import * as positions from '../../includes/library/positions';
import * as shelves from '../../includes/library/shelves';
import { createMemoryStorage } from '../support/memoryStorage';
import { pass, renderApp } from '../support/renderApp';
import { draftOf } from '../support/testLibrary';
import { button, listed, press, pressBackKey, readTo } from './steps';

const search = text => fireEvent.changeText(screen.getByPlaceholderText('Search by title or author'), text);
const titles = () => listed().map(label => label.split(', ')[0]);

afterEach(() => jest.restoreAllMocks());

test('lists each work with its author, kind and progress', async () => {
    await renderApp({ prepare: library => readTo(library, 'novel', 300) });

    expect(listed()).toEqual([
        'Reading Guide, Article, 0%',
        'The Long Tide, Ada Marsh, Book, 25%',
        'Low Water, Émile Brontë, Poem, 0%',
        'The Gull and the Crab, Aesop, Fable, 0%'
    ]);
});

test('each chip narrows the list to its kind', async () => {
    await renderApp({ prepare: library => library.addDocument(draftOf('Shopping')) });

    const shelf = { Books: 'The Long Tide', Poems: 'Low Water', Fables: 'The Gull and the Crab', 'My imports': 'Shopping' };

    for (const [chip, title] of Object.entries(shelf)) {
        await press(chip);
        expect(button(chip)).toBeSelected();
        expect(titles()).toEqual([title]);
    }
    await press('All');
    expect(titles()).toHaveLength(5);
});

test('search ignores case and accents, says when nothing matches, and clears', async () => {
    await renderApp();

    search('BRONTE');
    expect(titles()).toEqual(['Low Water']);

    search('zebra');
    expect(screen.getByText('Nothing matches. Try another word or filter.')).toBeVisible();

    await press('Clear search');
    expect(titles()).toHaveLength(4);
});

test('an empty shelf says how to fill it', async () => {
    await renderApp({ prepare: library => library.setHidden('poem', true) });

    await press('My imports');
    expect(screen.getByText('Share text or add an EPUB to start.')).toBeVisible();

    await press('Poems');
    expect(screen.getByText(/Restore hidden works in Settings/)).toBeVisible();
});

test('names the works that are missing from the build', async () => {
    await renderApp();

    expect(screen.getByText('Missing from this build: The Lost Volume.')).toBeVisible();
});

test('shows a failed save until a write succeeds', async () => {
    const { library, storage } = await renderApp();

    storage.failWrites();
    await act(() => readTo(library, 'novel', 20));
    await pass();
    expect(screen.getByRole('alert')).toHaveTextContent(/Could not save/);

    storage.failWrites(Infinity);
    await act(() => readTo(library, 'novel', 40));
    await pass();
    expect(screen.queryByRole('alert')).toBeNull();
});

test('reports a damaged record and lists the rest', async () => {
    const storage = createMemoryStorage();

    await renderApp({ storage, prepare: library => Promise.all(['Kept', 'Broken'].map(title => library.addDocument(draftOf(title)))) });

    const [key] = [...storage.disk.values].find(([, value]) => value.includes('Broken'));

    storage.disk.values.set(key, '{"id":');
    await renderApp({ storage });

    expect(screen.getByRole('alert')).toHaveTextContent(/One saved record is damaged/);
    expect(titles()).toContain('Kept');
});

test('does no work while covered, and shows what changed on return', async () => {
    const { library } = await renderApp();

    await press(/^The Gull/);
    await press('Read');

    const work = [jest.spyOn(shelves, 'phoneShelf'), jest.spyOn(positions, 'progressOf')];

    await act(async () => {
        library.markOpened('novel');
        await readTo(library, 'novel', 600);
    });
    work.forEach(spy => expect(spy).not.toHaveBeenCalled());

    await pressBackKey();
    await pressBackKey();
    expect(listed()).toContain('The Long Tide, Ada Marsh, Book, 50%');
});

test('a saved position updates its row without sorting the list again', async () => {
    const { library } = await renderApp();
    const sorting = jest.spyOn(shelves, 'phoneShelf');

    await act(() => readTo(library, 'fable', 40));

    expect(listed()).toContain('The Gull and the Crab, Aesop, Fable, 40%');
    expect(sorting).not.toHaveBeenCalled();
});

test('sets no timer while idle', async () => {
    await renderApp();
    await pass(5000);

    const timers = ['setTimeout', 'setInterval', 'requestAnimationFrame'].map(name => jest.spyOn(global, name));

    await jest.advanceTimersByTimeAsync(60000);
    timers.forEach(timer => expect(timer).not.toHaveBeenCalled());
});
