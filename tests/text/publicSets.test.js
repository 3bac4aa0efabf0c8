import sbd from 'sbd';

import { describeWithShared } from '../support/sharedData.js';
import { sentencesOf } from './read.js';
import { boundaryF1, goldenRulesPassed } from './sentenceScores.js';

describeWithShared('sentences', 'sentence boundaries', () => {
    test('score an F1 of 98 on fiction', () => {
        expect(boundaryF1('ud-gumfiction-dev', sentencesOf)).toBeGreaterThanOrEqual(98);
    });

    test('score as well as sbd on other writing', () => {
        expect(boundaryF1('ud-gum-dev', sentencesOf)).toBeGreaterThanOrEqual(boundaryF1('ud-gum-dev', text => sbd.sentences(text)));
    });

    test('pass 42 of the Golden Rules', () => {
        expect(goldenRulesPassed(sentencesOf)).toBeGreaterThanOrEqual(42);
    });
});
