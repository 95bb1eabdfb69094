import { router } from 'expo-router';

/** `id` edits a hazard. Otherwise `category` and `description` start a new one. */
export type HazardFormParams = {
  assessmentId: string;
  id?: string;
  category?: string;
  description?: string;
};

export function openHazardForm(params: HazardFormParams): void {
  router.navigate({ pathname: '/hazard-edit', params });
}
