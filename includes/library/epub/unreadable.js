import { ImportRefusal } from '../ImportRefusal.js';

/** The refusal for a protected or damaged book. Readers get one message; `cause` says what was wrong. */
export const unreadable = cause => new ImportRefusal('unreadable', { cause });
