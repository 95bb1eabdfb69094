import { createContext } from 'react';

interface OwnerFormState {
  isOwner: boolean;
  /** The screen stays open for a former owner while the count is above zero. */
  addToDirtyFormCount: (increment: number) => void;
}

/** Provided by `OwnerOnly`, and null on a screen that members may open. */
export const OwnerFormContext = createContext<OwnerFormState | null>(null);
