import { router } from 'expo-router';
import Siren from 'lucide-react-native/icons/siren';
import type { ReactNode } from 'react';

import { Button } from '../../components/Button';

export function EmergencyButton({ jobId }: { jobId: string }): ReactNode {
  return (
    <Button
      label="Emergency card"
      glyph={Siren}
      variant="danger"
      size="standard"
      onPress={() => router.navigate(`/emergency/${jobId}`)}
    />
  );
}
