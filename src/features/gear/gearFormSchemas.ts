import * as v from 'valibot';

import {
  allowBlankText,
  createNumberTextSchema,
  createRequiredSchema,
} from '../../core/formSchemas';
import type { LocaleSettings } from '../../core/locale';
import type { IsoDate } from '../../domain/dates';
import { dateSchema } from '../../domain/fieldSchemas';
import {
  DEFAULT_INSPECTION_INTERVAL_DAYS,
  gearItemFields,
  inspectionIntervalSchema,
  MAX_INSPECTION_INTERVAL_DAYS,
  MAX_SERVICE_INTERVAL_DAYS,
  serviceIntervalSchema,
  type GearCategory,
  type GearItem,
} from '../../domain/records/gear';

export type GearValues = Pick<GearItem, keyof typeof gearItemFields>;

export interface GearInput extends Partial<
  Omit<GearValues, 'name' | 'category' | 'inspectionIntervalDays' | 'serviceIntervalDays'>
> {
  name: string | null;
  category: GearCategory | null;
  purchaseDate: IsoDate | null;
  firstUseDate: IsoDate | null;
  inspectionIntervalDays: string;
  serviceIntervalDays: string;
}

/** Accepts `currentDate` and earlier. A future date would postpone the next due date. */
export function createPastDateSchema(currentDate: IsoDate): v.GenericSchema<IsoDate> {
  return v.pipe(
    dateSchema,
    v.check((date) => date <= currentDate, 'Choose today or an earlier date'),
  );
}

export function createGearFormSchema(
  locale: LocaleSettings,
  currentDate: IsoDate,
): v.GenericSchema<GearInput, GearValues> {
  const optionalPastDateSchema = v.nullable(createPastDateSchema(currentDate));
  return v.pipe(
    v.object({
      ...gearItemFields,
      name: createRequiredSchema(gearItemFields.name, 'Enter a name for this item'),
      category: createRequiredSchema(gearItemFields.category, 'Choose a category'),
      purchaseDate: optionalPastDateSchema,
      firstUseDate: optionalPastDateSchema,
      inspectionIntervalDays: createNumberTextSchema(
        inspectionIntervalSchema,
        locale,
        `Enter between 1 and ${MAX_INSPECTION_INTERVAL_DAYS} days`,
      ),
      serviceIntervalDays: allowBlankText(
        createNumberTextSchema(
          serviceIntervalSchema,
          locale,
          `Enter between 1 and ${MAX_SERVICE_INTERVAL_DAYS} days`,
        ),
      ),
    }),
    v.forward(
      v.check(
        ({ purchaseDate, firstUseDate }) =>
          purchaseDate === null || firstUseDate === null || purchaseDate <= firstUseDate,
        'First use can’t be before the purchase date',
      ),
      ['firstUseDate'],
    ),
  );
}

export function createGearInput(gearItem: Partial<GearItem> = {}): GearInput {
  return {
    name: gearItem.name ?? '',
    category: gearItem.category ?? null,
    serial: gearItem.serial ?? '',
    manufacturer: gearItem.manufacturer ?? '',
    purchaseDate: gearItem.purchaseDate ?? null,
    firstUseDate: gearItem.firstUseDate ?? null,
    retireByDate: gearItem.retireByDate ?? null,
    inspectionIntervalDays: String(
      gearItem.inspectionIntervalDays ?? DEFAULT_INSPECTION_INTERVAL_DAYS,
    ),
    serviceIntervalDays: String(gearItem.serviceIntervalDays ?? ''),
    workingLoadLimit: gearItem.workingLoadLimit ?? '',
    kitName: gearItem.kitName ?? '',
    issuedToId: gearItem.issuedToId ?? null,
    notes: gearItem.notes ?? '',
    photoId: gearItem.photoId ?? null,
  };
}

/** The serial and the photo identify one item, so a copy has neither. */
export function createGearInputFromTemplate(template: GearItem | undefined): GearInput {
  return createGearInput({ ...template, serial: null, photoId: null });
}
