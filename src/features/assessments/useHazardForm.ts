import { useAppForm, type AppForm } from '../../components/form/useAppForm';
import type { Hazard } from '../../domain/records/assessment';
import {
  getHazardFormDefaults,
  hazardFormSchema,
  type HazardFormInput,
  type HazardFormOutput,
} from './hazardFormSchema';

export type HazardForm = AppForm<HazardFormInput, HazardFormOutput>;

export function useHazardForm(hazard: Partial<Hazard>): HazardForm {
  return useAppForm(hazardFormSchema, getHazardFormDefaults(hazard));
}
