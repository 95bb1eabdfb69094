import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '../../components/Avatar';
import { CappedRows, MAX_ROW_COUNT } from '../../components/CappedRows';
import { Icon } from '../../components/icons/Icon';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Section } from '../../components/Section';
import { useFormatter } from '../../components/useFormatter';
import type { BriefingAcknowledgement } from '../../domain/records/assessment';
import type { Member } from '../../domain/records/team';
import { useCurrentDate } from '../../stores/clockStore';
import type { Attendance } from './attendance';
import { SIGNATURE_ASPECT_RATIO, SignatureDrawing } from './SignatureDrawing';

function AcknowledgementRow({
  name,
  memberId,
  acknowledgedAt,
  signaturePath,
}: BriefingAcknowledgement): ReactNode {
  const { formatDayAndTime } = useFormatter();
  const currentDate = useCurrentDate();
  const timeText = formatDayAndTime(acknowledgedAt, currentDate);
  return (
    <ListRow
      title={name}
      subtitle={memberId === null ? `Subcontractor\n${timeText}` : timeText}
      leading={<Avatar name={name} size={42} isDecorative />}
      trailing={
        signaturePath === null ? (
          <Icon glyph={Check} />
        ) : (
          <View accessible role="img" aria-label={`Signature of ${name}`} style={styles.signature}>
            <SignatureDrawing path={signaturePath} strokeWidth={12} />
          </View>
        )
      }
    />
  );
}

function UnbriefedRow({ displayName }: Member): ReactNode {
  return (
    <ListRow
      title={displayName}
      subtitle="On the crew, not briefed yet"
      subtitleTone="warning"
      leading={<Avatar name={displayName} size={42} isDecorative />}
    />
  );
}

export function AttendanceSection({
  acknowledgements,
  unbriefedCrew,
}: Pick<Attendance, 'acknowledgements' | 'unbriefedCrew'>): ReactNode {
  // In a long list the unbriefed crew come first, so that the row limit does not hide them.
  const records =
    acknowledgements.length + unbriefedCrew.length > MAX_ROW_COUNT
      ? [...unbriefedCrew, ...acknowledgements]
      : [...acknowledgements, ...unbriefedCrew];
  return (
    <Section title="Who’s been briefed">
      {acknowledgements.length === 0 && <Notice message="Nobody has acknowledged this briefing." />}
      <CappedRows
        title="Who’s been briefed"
        items={records}
        getKey={({ id }) => id}
        renderItem={(record) =>
          'acknowledgedAt' in record ? (
            <AcknowledgementRow {...record} />
          ) : (
            <UnbriefedRow {...record} />
          )
        }
      />
    </Section>
  );
}

const styles = StyleSheet.create({ signature: { width: 72, aspectRatio: SIGNATURE_ASPECT_RATIO } });
