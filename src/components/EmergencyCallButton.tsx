import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';

import { Button } from './Button';
import { useEmergencyNumber } from './useEmergencyNumber';
import { useLinks } from './useLinks';

export function EmergencyCallButton(): ReactNode {
  const { callNumber } = useLinks();
  const emergencyNumber = useEmergencyNumber();
  return (
    <Button
      label={`Call ${emergencyNumber}`}
      variant="danger"
      glyph={Phone}
      onPress={() => callNumber(emergencyNumber)}
    />
  );
}
