// `id` is Project Gutenberg's and `count` is the number of chapters. `headings` says how they are marked: 'numbered',
// 'titled' (a number and a title) or 'capitals' (a title alone). `opening` and `closing` are the first and last words.
export const NOVELS = [
    {
        id: 11,
        title: 'Alice\'s Adventures in Wonderland',
        author: 'Lewis Carroll',
        count: 12,
        headings: 'titled',
        opening: 'Alice was beginning',
        closing: 'happy summer days'
    },
    {
        id: 1342,
        title: 'Pride and Prejudice',
        author: 'Jane Austen',
        count: 61,
        headings: 'numbered',
        opening: 'It is a truth',
        closing: 'means of uniting them'
    },
    {
        id: 84,
        title: 'Frankenstein',
        author: 'Mary Shelley',
        count: 28,
        headings: 'numbered',
        opening: 'To Mrs. Saville',
        closing: 'darkness and distance'
    },
    {
        id: 1661,
        title: 'The Adventures of Sherlock Holmes',
        author: 'Arthur Conan Doyle',
        count: 12,
        headings: 'titled',
        opening: 'To Sherlock Holmes',
        closing: 'considerable success'
    },
    {
        id: 35,
        title: 'The Time Machine',
        author: 'H. G. Wells',
        count: 17,
        headings: 'titled',
        opening: 'The Time Traveller for so',
        closing: 'the heart of man'
    },
    {
        id: 43,
        title: 'The Strange Case of Dr. Jekyll and Mr. Hyde',
        author: 'Robert Louis Stevenson',
        count: 10,
        headings: 'capitals',
        opening: 'Mr. Utterson the lawyer',
        closing: 'Jekyll to an end'
    },
    {
        id: 120,
        title: 'Treasure Island',
        author: 'Robert Louis Stevenson',
        count: 34,
        headings: 'titled',
        opening: 'Squire Trelawney',
        closing: 'my ears: Pieces of eight! Pieces of eight'
    },
    {
        id: 46,
        title: 'A Christmas Carol',
        author: 'Charles Dickens',
        count: 5,
        headings: 'titled',
        opening: 'Marley was dead',
        closing: 'bless us, every one'
    },
    {
        id: 55,
        title: 'The Wonderful Wizard of Oz',
        author: 'L. Frank Baum',
        count: 24,
        headings: 'titled',
        opening: 'Dorothy lived',
        closing: 'at home again'
    },
    {
        id: 64317,
        title: 'The Great Gatsby',
        author: 'F. Scott Fitzgerald',
        count: 9,
        headings: 'numbered',
        opening: 'In my younger',
        closing: 'into the past'
    },
    {
        id: 174,
        title: 'The Picture of Dorian Gray',
        author: 'Oscar Wilde',
        count: 21,
        headings: 'numbered',
        opening: 'The artist is',
        closing: 'who it was'
    }
];
