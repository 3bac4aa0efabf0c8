import { z } from 'zod';

import { MAX_PIECES, SHARED_SCHEMAS, countSchema, idSchema, stampSchema } from '../library/schemas.js';

export const PROTOCOL = 1;

// Together these keep a text within the number of pieces that a document record can name.
const MIN_PIECE_LENGTH = 4000;
const MAX_TEXT_LENGTH = MIN_PIECE_LENGTH * MAX_PIECES;

const piece = z.object({ offset: countSchema, total: countSchema.max(MAX_TEXT_LENGTH), text: z.string().min(1), checksum: countSchema })
    .refine(({ offset, total, text: { length } }) => offset + length === total || (offset + length < total && length >= MIN_PIECE_LENGTH));

const PAYLOADS = {
    ...SHARED_SCHEMAS,
    document: z.object({ document: SHARED_SCHEMAS.document, body: piece.nullable() }),
    hello: z.object({ id: idSchema, updatedAt: stampSchema, resendAll: z.boolean() }),
    ack: z.object({ type: z.string(), id: z.string(), updatedAt: stampSchema, echo: stampSchema, needs: countSchema.nullable() })
};

const messageSchema = z.discriminatedUnion('type', Object.entries(PAYLOADS).map(([type, payload]) => z.object({
    v: z.literal(PROTOCOL),
    type: z.literal(type),
    role: z.enum(['phone', 'watch']),
    sentAt: stampSchema,
    deviceId: idSchema,
    payload
})));

/** A valid message, or null. What is refused gets no acknowledgement, so its sender keeps it. */
export const parseMessage = value => messageSchema.safeParse(value).data ?? null;

/** The record that a message carries. */
export const recordIn = ({ type, payload }) => (type === 'document' ? payload.document : payload);
