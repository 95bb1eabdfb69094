import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';

import { Button } from '../../components/Button';
import { openHazardForm } from './openHazardForm';

/** `assessmentId` is a signed revision, for which the hazard form saves a report. */
export function ReportHazardButton({ assessmentId }: { assessmentId: string }): ReactNode {
  return (
    <Button
      label="Report a hazard"
      glyph={TriangleAlert}
      variant="card"
      size="standard"
      onPress={() => openHazardForm({ assessmentId })}
    />
  );
}
