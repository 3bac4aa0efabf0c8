export default {
    appName: 'Speed Reader',
    units: {
        thousands: ',',
        percent: '%{value}%',
        wpm: 'wpm',
        speed: '%{wpm} wpm',
        seconds: '%{seconds} s',
        minutes: '%{minutes} min',
        minutesAndSeconds: '%{minutes} min %{seconds} s',
        hoursAndMinutes: '%{hours} h %{minutes} min',
        section: 'Section %{number}'
    },
    setup: {
        title: 'Choose your speed',
        hint: 'Turn the dial until the sample feels easy. You can change the speed at any time.',
        done: 'Done',
        sample: 'Rest your eyes here, and let the words come to you. If you miss some, slow down. If your mind wanders, speed up a little.'
    },
    player: {
        play: 'Play',
        pause: 'Pause',
        restart: 'Restart',
        close: 'Close',
        rewind: 'Rewind',
        forward: 'Fast-forward',
        slower: 'Slower',
        faster: 'Faster',
        speed: 'Reading speed',
        position: 'Position in the text',
        stage: 'Reading area',
        menu: 'Menu',
        mode: 'Mode',
        modes: { drip: 'Word', scroll: 'Scroll' },
        previousChapter: 'Previous chapter',
        nextChapter: 'Next chapter',
        goBack: 'Back to where I was',
        timeLeft: '%{time} left',
        finished: 'The end',
        damaged: 'This text is missing or damaged. Your place in it is kept.',
        gone: 'This text is no longer in your library.'
    },
    gestures: {
        tap: 'Tap: play, pause',
        swipe: 'Swipe: back, ahead',
        crown: 'Crown or drag: speed',
        hold: 'Hold: menu',
        done: 'Got it'
    },
    speech: {
        name: 'Speech',
        missing: 'Install a speech engine in system settings.',
        starting: 'Starting speech…',
        untested: 'Untested engine',
        atLimit: 'Speech is at its limit',
        failed: 'Speech stopped working'
    },
    actions: {
        back: 'Back',
        cancel: 'Cancel',
        save: 'Save'
    },
    library: {
        title: 'Library',
        search: 'Search by title or author',
        clearSearch: 'Clear search',
        filters: { all: 'All', books: 'Books', poems: 'Poems', fables: 'Fables', imports: 'My imports' },
        kinds: { book: 'Book', poem: 'Poem', fable: 'Fable', article: 'Article', note: 'Note' },
        noImports: 'Share text or add an EPUB to start.',
        noMatches: 'Nothing matches. Try another word or filter.',
        noWorks: 'Nothing here. Restore hidden works in Settings, or tap + to import.',
        allHidden: 'Restore books on your phone.',
        missing: 'Missing from this build: %{titles}.',
        unreadable: {
            one: 'One saved record is damaged and was skipped.',
            other: '%{count} saved records are damaged and were skipped.'
        }
    },
    import: {
        title: 'Import',
        pick: 'Pick EPUB file',
        paste: 'Paste from clipboard',
        hint: 'Or share text or an EPUB from another app.',
        working: 'Counting the words…',
        discardTitle: 'Discard this import?',
        discardText: 'It has not been saved to your library.',
        discard: 'Discard',
        keep: 'Keep editing'
    },
    document: {
        details: 'Details',
        title: 'Title',
        titleMissing: 'Enter a title.',
        words: { one: '%{number} word', other: '%{number} words' },
        time: '%{time} at %{speed}',
        progress: '%{percent} read',
        chapters: 'Chapters',
        current: 'You are here',
        read: 'Read',
        rename: 'Rename',
        restart: 'Restart from beginning',
        hide: 'Hide',
        delete: 'Delete',
        deleteTitle: 'Delete this text?',
        deleteText: 'It will be removed from this phone and your watch, along with your place in it.'
    },
    settings: {
        title: 'Settings',
        reading: 'Reading',
        speed: 'Default speed',
        shortSpeed: 'Speed',
        mode: 'Default mode',
        punctuationPause: 'Pause on punctuation',
        easeIn: 'Ease in',
        easeInHint: 'Start a little slower after each pause',
        tts: 'Text-to-speech',
        voice: 'Voice',
        automaticVoice: 'Automatic',
        engine: 'Speech engine',
        engineReady: 'Ready',
        appearance: 'Appearance',
        fontSize: 'Font size',
        fontSample: 'Sample',
        smaller: 'Smaller text',
        larger: 'Larger text',
        theme: 'Theme',
        themes: { system: 'System', light: 'Light', dark: 'Dark' },
        watch: 'Watch',
        hidden: 'Hidden works',
        noneHidden: 'Works that you hide wait here to be restored.',
        restore: 'Restore',
        restoreWork: 'Restore %{title}'
    },
    link: {
        watch: { connected: 'Watch connected', disconnected: 'Watch not connected' },
        phone: { connected: 'Phone connected', disconnected: 'Phone not connected' },
        pending: { one: '1 change waiting', other: '%{count} changes waiting' },
        upToDate: 'Up to date',
        syncNow: 'Sync now',
        transferring: 'Transferring…'
    },
    about: {
        title: 'About',
        version: 'Version %{version}',
        privacy: 'No ads, accounts or tracking. Your texts stay on your own devices.',
        credits: 'Credits',
        texts: 'The novels, poems and fables are in the public domain in the United States, and come from Project Gutenberg. Aesop is in the translation by V. S. Vernon Jones.',
        font: 'The reading font is Atkinson Hyperlegible Next, from the Braille Institute, under the SIL Open Font License 1.1.',
        licences: 'Open-source licences'
    },
    trouble: {
        unexpected: 'Something went wrong. Your place is kept.',
        toLibrary: 'Back to Library',
        cannotLoad: 'Your library could not be read. Nothing was changed.',
        retry: 'Try again',
        cannotSave: 'Could not save. Free some storage.'
    },
    preview: {
        phone: 'Phone',
        watch: 'Watch',
        link: 'Watch link',
        help: 'Over the watch, the mouse wheel is the crown. On the phone, Space and the arrow keys steer the Player.'
    },
    refusals: {
        unreadable: 'This file can\'t be opened (protected or damaged).',
        epubTooLarge: 'This file is over the 25 MB limit for an EPUB.',
        epubTextTooLarge: 'This book unpacks to more than the limit of 32 MB of text.',
        epubNotUtf8: 'This file can\'t be opened: its text is not in UTF-8. Convert the book to EPUB again and retry.',
        textTooLong: 'This text is over the limit of 2,000,000 characters.',
        noWords: 'There are no words in this text.',
        notUtf8: 'This text file is not in UTF-8. Save it as UTF-8 and try again.',
        clipboardEmpty: 'Clipboard is empty.',
        clipboardFailed: 'The clipboard could not be read. Allow pasting and try again.',
        nothingShared: 'Nothing readable was shared. Share the text itself or an EPUB file.',
        bareLink: 'This is only a link. Open the article, select its text and share that instead.'
    }
};
