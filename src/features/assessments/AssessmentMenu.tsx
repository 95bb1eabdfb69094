import FileText from 'lucide-react-native/icons/file-text';
import type { ReactNode } from 'react';

import { OverflowMenu } from '../../components/overlays/ActionSheet';
import { useExports } from '../exports';

export function AssessmentMenu({ assessmentId }: { assessmentId: string }): ReactNode {
  const { shareAssessmentPdf } = useExports();
  return (
    <OverflowMenu
      title="Risk assessment"
      actions={[
        { label: 'Share PDF', glyph: FileText, onPress: () => shareAssessmentPdf(assessmentId) },
      ]}
    />
  );
}
