/**
 * Calls `createValue` at the first use. Repositories are created for each transaction, which should
 * not pay for building the prepared queries that it never runs.
 */
export function createLazyValue<Value extends object>(createValue: () => Value): () => Value {
  let value: Value | undefined;
  return () => (value ??= createValue());
}
