import { useAppForm, type AppForm } from '../../components/form/useAppForm';
import type { Hazard } from '../../domain/records/assessment';
import {
  createHazardInput,
  hazardFormSchema,
  type HazardInput,
  type HazardValues,
} from './hazardFormSchema';

export type HazardForm = AppForm<HazardInput, HazardValues>;

export function useHazardForm(hazard: Partial<Hazard>): HazardForm {
  return useAppForm(hazardFormSchema, createHazardInput(hazard));
}
