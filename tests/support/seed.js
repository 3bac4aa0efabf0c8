import fc from 'fast-check';

// Property tests are repeatable; SEED and RUNS turn them into a longer fuzz run.
fc.configureGlobal({ seed: Number(process.env.SEED ?? 20270106), numRuns: Number(process.env.RUNS ?? 100) });
