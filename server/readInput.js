import * as z from 'zod/mini';
import { ApiError } from './errors.js';

export const identifier = z.string().check(z.regex(/^[\w.:-]{1,64}$/));

/** The input as the schema reads it. Anything else is refused with `message`. */
export function readInput(schema, input, message) {
  const result = schema.safeParse(input);
  if (!result.success) throw new ApiError('invalid_request', { message });
  return result.data;
}
