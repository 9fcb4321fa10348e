import { ValidationError, type Schema } from 'yup';

const MOST_DEPTH = 32;

const isDeeperThan = (depth: number, value: unknown): boolean =>
  typeof value === 'object' &&
  value !== null &&
  (depth === 0 || Object.values(value).some((inner) => isDeeperThan(depth - 1, inner)));

/** Checks a part of a request in the form that Fastify expects. Strictly, since yup would otherwise convert types. */
export function validate(schema: Schema, data: unknown): { value: unknown } | { error: Error } {
  if (isDeeperThan(MOST_DEPTH, data)) {
    return { error: new Error(`request: nested more than ${MOST_DEPTH} levels deep`) };
  }
  try {
    return { value: schema.validateSync(data, { strict: true }) };
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    // yup's own message for a wrong type repeats the whole value.
    const cause = error.type === 'typeError' ? 'wrong type' : error.message;
    return { error: new Error(`${error.path || 'request'}: ${cause}`) };
  }
}
