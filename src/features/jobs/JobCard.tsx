import { router } from 'expo-router';
import Calendar from 'lucide-react-native/icons/calendar';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { IconText } from '../../components/IconText';
import { JobStatusBadge } from '../../components/statusBadges';
import { UnsentLabel } from '../../components/UnsentLabel';
import { useFormatter } from '../../components/useFormatter';
import { joinDetails } from '../../core/text';
import { SPACE } from '../../core/theme/metrics';
import { useCurrentDate } from '../../stores/clockStore';
import { describeJobTiming } from './describeJobTiming';
import type { JobEntry } from './jobList';
import { QuotedAmount } from './QuotedAmount';

export function JobCard({ job, clientName, nextAppointment }: JobEntry): ReactNode {
  const formatter = useFormatter();
  const currentDate = useCurrentDate();
  const timingText = describeJobTiming({ job, nextAppointment }, formatter, currentDate);

  return (
    <Card onPress={() => router.navigate(`/jobs/${job.id}`)}>
      <View style={styles.heading}>
        <View style={styles.line}>
          <AppText variant="smallTitle" numberOfLines={2} style={styles.title}>
            {job.title}
          </AppText>
          <JobStatusBadge status={job.status} />
        </View>
        <AppText variant="secondary" numberOfLines={2}>
          {joinDetails(clientName, job.siteAddress)}
        </AppText>
      </View>
      <View style={styles.line}>
        <IconText glyph={Calendar} text={timingText} />
        <QuotedAmount amount={job.quotedAmount} />
      </View>
      <UnsentLabel recordId={job.id} />
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { gap: 2 },
  line: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    gap: SPACE.sm,
  },
  title: { flex: 1 },
});
