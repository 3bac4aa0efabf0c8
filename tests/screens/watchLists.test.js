import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, FlatList } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { pass, renderApp, turnCrown } from '../support/renderApp';
import { works } from '../support/testCatalog';
import { draftOf, numberedText } from '../support/testLibrary';
import { button, listed, press, pressBackKey, readTo, settingsOf } from './steps';

const mockNotOnAWatch = name => () => {
    throw new Error(`${name} was loaded on a watch.`);
};

['expo-clipboard', 'expo-document-picker', 'expo-share-intent'].forEach(name => jest.doMock(name, mockNotOnAWatch(name)));

const renderWatch = options => renderApp({ device: 'watch', ...options });

async function swipeRight(distance) {
    act(() => fireGestureHandler(getByGestureTestId('leave-swipe'), [{ translationX: 0 }, { translationX: distance }]));
    await pass(500);
}

afterEach(() => jest.restoreAllMocks());

describe('Library', () => {
    test('lists imports before bundled works, and what was opened last before both', async () => {
        await renderWatch({
            async prepare(library) {
                await library.addDocument(draftOf('Shopping'));
                await readTo(library, 'fable', 40);
            }
        });
        expect(listed()).toEqual(['Shopping, 0%', 'Reading Guide, 0%', 'The Long Tide, 0%', 'Low Water, 0%', 'The Gull and the Crab, 40%']);

        await press(/^The Gull/);
        expect(screen.getByTestId('player-word')).toHaveTextContent('W40');

        await pressBackKey();
        expect(listed()[0]).toBe('The Gull and the Crab, 40%');
    });

    test('points to the phone when every work is hidden', async () => {
        await renderWatch({ prepare: library => Promise.all(works.map(({ id }) => library.setHidden(id, true))) });

        expect(screen.getByText('Restore books on your phone.')).toBeVisible();
        expect(button('Settings')).toBeVisible();
    });

    test('shows a text as transferring until it can be read', async () => {
        const { startPeer, setLinked, sync } = await renderWatch();
        const phone = await startPeer();
        const stop = sync.store.subscribe(({ transferring }) => Object.keys(transferring).length > 0 && phone.sync.stop());

        await act(() => phone.library.addDocument(draftOf('Long Report', numberedText(40000))));
        await pass(1000);
        expect(button('Long Report, Transferring…')).toBeDisabled();

        stop();
        await setLinked(false);
        await phone.sync.start();
        await setLinked(true);
        await pass(1000);
        expect(screen.queryByText('Transferring…')).toBeNull();
        expect(button('Long Report, 0%')).toBeEnabled();
    });

    test('says when it cannot save', async () => {
        const { library, storage } = await renderWatch();

        storage.failWrites();
        await act(() => readTo(library, 'novel', 20));
        await pass();

        expect(screen.getByRole('alert')).toHaveTextContent(/Could not save/);
    });

    test('scrolls with the crown as far as its ends, and not while covered', async () => {
        const scrolls = jest.spyOn(FlatList.prototype, 'scrollToOffset');
        const offset = () => scrolls.mock.lastCall[0].offset;

        await renderWatch();
        fireEvent(screen.UNSAFE_getByType(FlatList), 'contentSizeChange', 192, 400);

        const start = offset();

        await turnCrown(-1);
        expect(offset()).toBe(start + 24);
        await turnCrown(-20);
        expect(offset()).toBe(400 - 192);
        await turnCrown(20);
        expect(offset()).toBe(0);

        await press(/^Low Water/);
        scrolls.mockClear();
        await turnCrown(-3);
        expect(scrolls).not.toHaveBeenCalled();
    });

    test('a long swipe right leaves the app, and a short one does not', async () => {
        const exit = jest.spyOn(BackHandler, 'exitApp').mockImplementation(() => {});

        await renderWatch();
        await swipeRight(10);
        expect(exit).not.toHaveBeenCalled();

        await swipeRight(80);
        expect(exit).toHaveBeenCalledTimes(1);
    });
});

describe('Settings', () => {
    test('changes the mode, pauses, Ease in and font size', async () => {
        const { library } = await renderWatch({ device: 'watch-square' });

        await press('Settings');
        await press('Mode, Word');
        await press('Pause on punctuation', 'switch');
        await press('Ease in', 'switch');
        await press('Smaller text');

        expect(settingsOf(library)).toMatchObject({ mode: 'scroll', punctuationPause: false, easeIn: true, fontScale: 0.9 });
        expect(button('Mode, Scroll')).toBeVisible();
    });

    test('sets the speed with the crown', async () => {
        await renderWatch();
        await press('Settings');
        await press('Speed, 250 wpm');
        await turnCrown(3);
        await press('Done');

        expect(button('Speed, 280 wpm')).toBeVisible();
    });

    test('follows the link', async () => {
        const { startPeer } = await renderWatch();

        await press('Settings');
        expect(screen.getByText('Phone not connected')).toBeVisible();

        await startPeer();
        await press('Sync now');
        expect(screen.getByText('Phone connected')).toBeVisible();
    });

    test.each([
        ['its Back row', () => press('Back')],
        ['a swipe right', () => swipeRight(80)],
        ['the Back key', pressBackKey]
    ])('is left by %s', async (_, leave) => {
        await renderWatch();
        await press('Settings');
        expect(listed()).toEqual([]);

        await leave();
        expect(listed()).toHaveLength(works.length);
    });
});
