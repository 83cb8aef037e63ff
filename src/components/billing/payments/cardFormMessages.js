import { z } from 'zod/v3';

const messageSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('token'), token: z.string() }),
  z.object({ type: z.literal('resize'), height: z.number().nonnegative() }),
  z.object({ type: z.enum(['challenge', 'invalid']) }),
]);

/** Returns null for anything outside the card form protocol: a provider's scripts share the bridge. */
export function parseCardFormMessage(data) {
  try {
    return messageSchema.parse(JSON.parse(data));
  } catch {
    return null;
  }
}
