// `id` is Project Gutenberg's. A poem is found by its first words, its last word and the number of its lines.
const poem = (title, opening, closing, lines) => ({ title, opening, closing, lines });
const by = (author, ...poems) => poems.map(entry => ({ ...entry, author }));

export const POETRY = [
    {
        id: 1041,
        title: 'Shakespeare\'s Sonnets',
        poems: by(
            'William Shakespeare',
            poem('Sonnet 18', 'Shall I compare thee', 'thee', 14),
            poem('Sonnet 29', 'When in disgrace with', 'kings', 14),
            poem('Sonnet 30', 'When to the sessions', 'end', 14),
            poem('Sonnet 73', 'That time of year', 'long', 14),
            poem('Sonnet 116', 'Let me not to', 'lov\'d', 14),
            poem('Sonnet 130', 'My mistress\' eyes are', 'compare', 14)
        )
    },
    {
        id: 1934,
        title: 'Songs of Innocence and of Experience',
        poems: by(
            'William Blake',
            poem('The Lamb', 'Little lamb who made', 'thee', 20),
            poem('The Sick Rose', 'O rose thou art', 'destroy', 8),
            poem('The Tiger', 'Tiger tiger burning bright', 'symmetry', 24),
            poem('London', 'I wander through each', 'hearse', 16),
            poem('A Poison Tree', 'I was angry with', 'tree', 16),
            poem('The Echoing Green', 'The sun does arise', 'green', 30)
        )
    },
    {
        id: 1065,
        title: 'The Raven',
        poems: by('Edgar Allan Poe', poem('The Raven', 'Once upon a midnight', 'nevermore', 108))
    },
    {
        id: 12242,
        title: 'Poems by Emily Dickinson',
        poems: by(
            'Emily Dickinson',
            poem('The Chariot', 'Because I could not', 'eternity', 20),
            poem('Hope', 'Hope is the thing', 'me', 12),
            poem('A Book', 'There is no frigate', 'soul', 8),
            poem('The Snake', 'A narrow fellow in', 'bone', 24),
            poem('The Railway Train', 'I like to see', 'door', 16),
            poem('Success', 'Success is counted sweetest', 'clear', 12)
        )
    },
    {
        id: 29345,
        title: 'Mountain Interval',
        poems: by(
            'Robert Frost',
            poem('The Road Not Taken', 'Two roads diverged in', 'difference', 20),
            poem('Birches', 'When I see birches', 'birches', 60),
            poem('A Time to Talk', 'When a friend calls', 'visit', 10)
        )
    },
    {
        id: 58611,
        title: 'New Hampshire',
        poems: by(
            'Robert Frost',
            poem('Fire and Ice', 'Some say the world', 'suffice', 9),
            poem('Dust of Snow', 'The way a crow', 'rued', 8),
            poem('Nothing Gold Can Stay', 'Nature\'s first green is', 'stay', 8),
            poem('Stopping by Woods on a Snowy Evening', 'Whose woods these are', 'sleep', 16)
        )
    },
    {
        id: 136,
        title: 'A Child\'s Garden of Verses',
        poems: by(
            'Robert Louis Stevenson',
            poem('Bed in Summer', 'In winter I get', 'day', 12),
            poem('My Shadow', 'I have a little', 'bed', 16),
            poem('The Swing', 'How do you like', 'down', 12),
            poem('The Land of Counterpane', 'When I was sick', 'counterpane', 16),
            poem('Windy Nights', 'Whenever the moon and', 'again', 12),
            poem('From a Railway Carriage', 'Faster than fairies faster', 'forever', 16),
            poem('The Lamplighter', 'My tea is nearly', 'night', 12),
            poem('The Wind', 'I saw you toss', 'song', 18)
        )
    },
    {
        id: 16436,
        title: 'Poems Every Child Should Know',
        poems: [
            ...by(
                'Henry Wadsworth Longfellow',
                poem('The Arrow and the Song', 'I shot an arrow', 'friend', 12),
                poem('The Village Blacksmith', 'Under a spreading chestnut-tree', 'thought', 48)
            ),
            ...by('Edward Lear', poem('The Owl and the Pussy-Cat', 'The Owl and the Pussy-Cat went', 'moon', 30)),
            ...by('Eugene Field', poem('Wynken, Blynken, and Nod', 'Wynken Blynken and Nod', 'Nod', 48)),
            ...by('Clement Clarke Moore', poem('A Visit from St. Nicholas', '\'Twas the night before', 'night', 56)),
            ...by('Lewis Carroll', poem('Father William', 'You are old Father', 'stairs', 32)),
            ...by('Walt Whitman', poem('O Captain! My Captain!', 'O Captain my Captain', 'dead', 24)),
            ...by(
                'William Wordsworth',
                poem('I Wandered Lonely as a Cloud', 'I wandered lonely as', 'daffodils', 24),
                poem('The World Is Too Much with Us', 'The world is too', 'horn', 14)
            ),
            ...by('Leigh Hunt', poem('Abou Ben Adhem', 'Abou Ben Adhem may', 'rest', 18)),
            ...by(
                'Alfred Tennyson',
                poem('The Charge of the Light Brigade', 'Half a league half', 'hundred', 55),
                poem('Crossing the Bar', 'Sunset and evening star', 'bar', 16)
            ),
            ...by('Lord Byron', poem('The Destruction of Sennacherib', 'The Assyrian came down', 'Lord', 24)),
            ...by('John Milton', poem('On His Blindness', 'When I consider how', 'wait', 14)),
            ...by('Percy Bysshe Shelley', poem('Ozymandias', 'I met a traveller', 'away', 14)),
            ...by('John Keats', poem('On First Looking into Chapman\'s Homer', 'Much have I travelled', 'Darien', 14))
        ]
    }
];
