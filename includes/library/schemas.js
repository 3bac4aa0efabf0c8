import { z } from 'zod';

import { isSetting } from './settings.js';
import { isStamp } from './stamps.js';

export const MAX_TITLE_LENGTH = 300;
export const MAX_PIECES = 100000;

// Ids become parts of keys and file names.
export const idSchema = z.string().regex(/^[a-zA-Z0-9][\w-]{0,99}$/);
export const stampSchema = z.string().refine(isStamp);
export const countSchema = z.int().min(0);
export const endsSchema = z.array(countSchema).max(MAX_PIECES);
export const labelSchema = z.string().min(1).max(MAX_TITLE_LENGTH);

const stamped = { updatedAt: stampSchema, deviceId: idSchema };

/** What the two devices share, by kind. A record is stored and sent in the same shape. */
export const SHARED_SCHEMAS = {
    document: z.object({
        id: idSchema,
        title: labelSchema,
        author: labelSchema.nullable(),
        kind: z.enum(['book', 'poem', 'fable', 'article', 'note']),
        origin: z.enum(['epub', 'shared']),
        wordCount: z.int().min(1),
        createdAt: stampSchema,
        ...stamped
    }),
    position: z.object({ documentId: idSchema, wordIndex: countSchema, finished: z.boolean(), anchor: z.string().max(200), ...stamped }),
    visibility: z.object({ documentId: idSchema, hidden: z.boolean(), ...stamped }),
    delete: z.object({ documentId: idSchema, ...stamped }),
    settings: z.object({ name: z.string(), value: z.unknown(), ...stamped }).refine(({ name, value }) => isSetting(name, value))
};

export const LIBRARY_SCHEMAS = {
    ...SHARED_SCHEMAS,
    document: SHARED_SCHEMAS.document.extend({ ends: endsSchema.min(1) }),
    opened: z.object({ documentId: idSchema, updatedAt: stampSchema }),
    adding: z.object({ documentId: idSchema, pieces: countSchema.max(MAX_PIECES) }),
    device: z.object({ name: z.literal('this'), deviceId: idSchema })
};
