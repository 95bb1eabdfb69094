import type * as v from 'valibot';

import type { IsoInstant } from '../dates';
import { parseInput, RuleError } from '../errors';
import type { Member } from '../records/team';
import { payloadSchemaByType } from './payloadSchemas';

export type MutationType = keyof typeof payloadSchemaByType;

export type Payloads = { [T in MutationType]: v.InferOutput<(typeof payloadSchemaByType)[T]> };

export type Mutation<Type extends MutationType = MutationType> = {
  [T in Type]: { type: T; payload: Payloads[T] };
}[Type];

export interface MutationContext {
  /** The member who makes the change. */
  actor: Member;
  currentTime: IsoInstant;
}

const PAYLOAD_SCHEMAS: { [T in MutationType]: v.GenericSchema<unknown, Payloads[T]> } =
  payloadSchemaByType;

function isMutationType(type: string): type is MutationType {
  return Object.hasOwn(PAYLOAD_SCHEMAS, type);
}

function parsePayload<T extends MutationType>(type: T, payload: unknown): Mutation<T> {
  return { type, payload: parseInput<Payloads[T]>(PAYLOAD_SCHEMAS[type], payload) };
}

/** Returns the mutation with a normalised payload, or throws `invalid_request`. */
export function parseMutation({ type, payload }: { type: string; payload: unknown }): Mutation {
  if (!isMutationType(type)) {
    throw new RuleError('invalid_request', `type must be a mutation type; received "${type}"`);
  }
  return parsePayload(type, payload);
}
