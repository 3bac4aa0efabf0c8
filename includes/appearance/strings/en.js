export default {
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
