import { RuleError } from '../errors';
import { MAX_PUSH_BYTES } from '../limits';
import type { Mutation } from './mutation';

// Covers the mutation id and the JSON around it in a push.
const ENVELOPE_BYTES = 100;

export function measureMutationBytes(mutation: Mutation): number {
  return new TextEncoder().encode(JSON.stringify(mutation)).length + ENVELOPE_BYTES;
}

/** Throws for a mutation that no push could carry, which would block the queue behind it. */
export function requirePushableSize(mutation: Mutation): Mutation {
  const sizeBytes = measureMutationBytes(mutation);
  if (sizeBytes > MAX_PUSH_BYTES) {
    throw new RuleError(
      'payload_too_large',
      `${mutation.type} has ${sizeBytes} bytes; the limit is ${MAX_PUSH_BYTES}`,
    );
  }
  return mutation;
}
