import type { GearCategory, InspectionResult } from '../../../domain/records/gear';
import { CellError, quoteCell } from './importErrors';
import { createSynonymLookup } from './synonyms';

/** The statuses that are not derived from dates. */
export type OutOfUseStatus = 'quarantined' | 'retired';

const RETIRED_SYNONYMS =
  'retired, retire, scrapped, scrap, destroyed, disposed, disposed of, binned, condemned, sold';
const FAILED_SYNONYMS =
  'quarantined, quarantine, in quarantine, fail, failed, do not use, out of service, out of use, withdrawn, unsafe, damaged, defective, faulty, broken, unserviceable';
const PASSED_SYNONYMS =
  'ok, okay, pass, passed, good, very good, excellent, new, satisfactory, serviceable, safe, fit for use';

const LEADING_FAILURE_PATTERN =
  /^(quarantined?|fail(ed)?(?![ -]safe)|do not use|out of (service|use)|removed from service|withdrawn|unsafe)\b/i;

// A size, or the details that follow the noun.
const QUALIFIER_PATTERN = /[\d.]{1,6} ?(mm|cm|m|ft)\b|(\(|,| - | with | for ).*/gi;

const findCategory = createSynonymLookup<GearCategory>([
  ['rope', 'rope, line'],
  ['harness', 'harness, saddle'],
  ['carabiner', 'carabiner, karabiner, carabineer, krab, crab, biner, connector'],
  ['pulley', 'pulley, pullies, block'],
  [
    'friction_device',
    'friction device, friction, friction hitch, hitch, hitch cord, prusik, prussik, descender, ascender, rope wrench, rope grab, zigzag, lowering device, belay device',
  ],
  ['helmet', 'helmet, hard hat'],
  ['chainsaw', 'chainsaw, saw'],
  [
    'other',
    'other, other gear, misc, miscellaneous, ppe, accessory, accessories, sling, strop, lanyard, flip line, throw line, spikes, swivel, shackle, anchor, cambium saver, friction saver, hand saw, pruning saw, pole saw, ladder',
  ],
]);

const findStatus = createSynonymLookup<OutOfUseStatus | null>([
  ['retired', RETIRED_SYNONYMS],
  ['quarantined', `${FAILED_SYNONYMS}, lost, missing, stolen, inactive, no, n, false`],
  [
    null,
    `${PASSED_SYNONYMS}, due, due soon, overdue, in use, in service, active, spare, monitor, yes, y, true`,
  ],
]);

const findResult = createSynonymLookup<InspectionResult>([
  ['pass', `${PASSED_SYNONYMS}, p, yes, y`],
  ['monitor', 'monitor, advisory, watch, fair, worn, m'],
  ['fail', `${FAILED_SYNONYMS}, ${RETIRED_SYNONYMS}, f, no, n`],
]);

/** Reads the noun that ends `text`, as in "Rigging rope" and "Climbing line 45 m (blue)". */
export function findGearCategory(text: string): GearCategory | undefined {
  const words = text.replace(QUALIFIER_PATTERN, '').trim().split(/\s+/);
  return findCategory(words.slice(-2).join(' ')) ?? findCategory(words.at(-1) ?? '');
}

export function parseStatusCell(text: string): OutOfUseStatus | null | CellError {
  const status = findStatus(text);
  if (status !== undefined) return status;
  return new CellError(`${quoteCell(text)} isn’t a status. Use OK, Quarantined or Retired.`);
}

export function parseResultCell(text: string): InspectionResult | CellError {
  if (/^[✓✔]\uFE0F?$/.test(text)) return 'pass';
  return (
    findResult(text) ??
    new CellError(`${quoteCell(text)} isn’t a result. Use Pass, Monitor or Fail.`)
  );
}

/** Any mark other than a "no" counts, such as a tick or the date. */
export function parseFlagCell(text: string): boolean {
  return !/^(no?|false|0(\.0+)?|ok|active|in use|in service)$/i.test(text);
}

/** Reads free text that opens with a status, such as "RETIRED - cut up in May". */
export function findLeadingStatus(text: string): OutOfUseStatus | null {
  if (/^(retired|scrapped|destroyed|condemned)\b/i.test(text)) return 'retired';
  return LEADING_FAILURE_PATTERN.test(text) ? 'quarantined' : null;
}
