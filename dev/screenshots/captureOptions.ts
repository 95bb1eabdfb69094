import path from 'node:path';
import { parseArgs } from 'node:util';

import * as v from 'valibot';

import { VARIANT_NAMES } from './variants';

export const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../screenshots');

const captureOptionsSchema = v.object({
  url: v.optional(v.pipe(v.string(), v.url('--url must be the address of a running preview'))),
  filter: v.pipe(
    v.string(),
    v.transform((pattern) => new RegExp(pattern)),
  ),
  variants: v.pipe(
    v.string(),
    v.transform((names) => names.split(',')),
    v.array(v.picklist(VARIANT_NAMES, `--variants must be a subset of ${VARIANT_NAMES.join()}`)),
  ),
  scale: v.pipe(v.picklist(['1', '2', '3'], '--scale must be 1, 2 or 3'), v.transform(Number)),
  sheet: v.optional(v.string()),
  axe: v.boolean(),
});

export type CaptureOptions = v.InferOutput<typeof captureOptionsSchema>;

export function parseCaptureOptions(): CaptureOptions {
  const { values } = parseArgs({
    options: {
      url: { type: 'string' },
      filter: { type: 'string', default: '' },
      variants: { type: 'string', default: 'light,dark,narrow,wide' },
      scale: { type: 'string', default: '1' },
      sheet: { type: 'string' },
      axe: { type: 'boolean', default: false },
    },
  });
  return v.parse(captureOptionsSchema, values);
}
