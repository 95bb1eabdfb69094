import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import { useState, type ReactNode } from 'react';

import { AppText } from '../../components/AppText';
import { RowGroup } from '../../components/Card';
import { IconTile } from '../../components/icons/IconTile';
import { ListRow } from '../../components/ListRow';
import { useFormatter } from '../../components/useFormatter';
import { useRecord } from '../../sync/workspaceHooks';
import type { InspectionDetails } from '../gear';
import { InspectionDetailsSheet } from './InspectionDetailsSheet';

interface BatchDetailsRowProps {
  details: InspectionDetails;
  onSave: (details: InspectionDetails) => Promise<boolean>;
}

/** Shows the date and inspector of a batch, and lets them be corrected. */
export function BatchDetailsRow({ details, onSave }: BatchDetailsRowProps): ReactNode {
  const { formatDate } = useFormatter();
  const inspector = useRecord('member', details.inspectorId);
  const [isEditing, setIsEditing] = useState(false);
  return (
    <>
      <RowGroup>
        <ListRow
          title={formatDate(details.date)}
          subtitle={`Inspected by ${inspector?.displayName ?? details.inspectorName}`}
          leading={<IconTile glyph={ClipboardCheck} />}
          onPress={() => setIsEditing(true)}
        />
      </RowGroup>
      {isEditing && (
        <InspectionDetailsSheet
          title="Date and inspector"
          saveLabel="Save"
          initialDetails={details}
          onSave={onSave}
          onClose={() => setIsEditing(false)}
        >
          <AppText variant="secondary">Fails that are already recorded don’t change.</AppText>
        </InspectionDetailsSheet>
      )}
    </>
  );
}
