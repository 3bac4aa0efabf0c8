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
        back: 'Back',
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
        tapToPlay: 'Tap to play',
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
        on: 'On',
        off: 'Off',
        missing: 'Install a speech engine in system settings.',
        starting: 'Starting speech…',
        untested: 'Untested engine',
        atLimit: 'Speech is at its limit',
        failed: 'Speech stopped working'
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
        textTooLong: 'This text is over the limit of 2,000,000 characters.',
        noWords: 'There are no words in this text.',
        notUtf8: 'This text file is not in UTF-8. Save it as UTF-8 and try again.',
        clipboardEmpty: 'Clipboard is empty.',
        bareLink: 'This is only a link. Open the article, select its text and share that instead.'
    }
};
