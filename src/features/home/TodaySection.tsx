import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CappedRows } from '../../components/CappedRows';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { joinDetails } from '../../core/text';
import { SPACE } from '../../core/theme/metrics';
import { toLocalDate } from '../../domain/dates';
import type { Job } from '../../domain/records/job';
import { useCurrentTime } from '../../stores/clockStore';
import { useCurrentMember, useTable } from '../../sync/workspaceHooks';
import { EmergencyButton } from '../emergency';
import { AgendaRow } from '../schedule';
import { FeaturedAppointmentCard } from './FeaturedAppointmentCard';
import { getTodayAgenda } from './homeContent';
import { NoAppointmentCard } from './NoAppointmentCard';

function JobInProgressRow({ job }: { job: Job }): ReactNode {
  return (
    <>
      <ListRow
        title={job.title}
        subtitle={joinDetails(job.siteAddress)}
        onPress={() => router.navigate(`/jobs/${job.id}`)}
      />
      <View style={styles.emergencyButton}>
        <EmergencyButton jobId={job.id} />
      </View>
    </>
  );
}

/** Today's appointments, and the emergency card of each job in progress. */
export function TodaySection(): ReactNode {
  const appointments = useTable('appointment');
  const jobs = useTable('job');
  const member = useCurrentMember();
  const currentTime = useCurrentTime();
  const { featuredEntry, otherEntries, laterEntry, otherJobsInProgress } = getTodayAgenda(
    { appointment: appointments, job: jobs },
    member,
    currentTime,
  );
  const otherEntriesTitle = featuredEntry ? 'Also today' : 'Earlier today';

  return (
    <>
      <View style={styles.appointments}>
        {featuredEntry ? (
          <FeaturedAppointmentCard {...featuredEntry} />
        ) : (
          <NoAppointmentCard
            hasFinishedAppointments={otherEntries.length > 0}
            laterEntry={laterEntry}
          />
        )}
        {featuredEntry?.job.status === 'in_progress' && (
          <EmergencyButton jobId={featuredEntry.job.id} />
        )}
      </View>
      {otherJobsInProgress.length > 0 && (
        <Section title="Work in progress">
          {/* Not compact, so that each emergency card is one tap away. */}
          <CappedRows
            title="Work in progress"
            items={otherJobsInProgress}
            getKey={({ id }) => id}
            renderItem={(job) => <JobInProgressRow job={job} />}
          />
        </Section>
      )}
      {otherEntries.length > 0 && (
        <Section title={otherEntriesTitle}>
          <CappedRows
            isCompact
            title={otherEntriesTitle}
            items={otherEntries}
            getKey={({ appointment }) => appointment.id}
            renderItem={(entry) => <AgendaRow entry={entry} date={toLocalDate(currentTime)} />}
          />
        </Section>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  appointments: { gap: SPACE.sm },
  emergencyButton: { padding: 14, paddingTop: 0 },
});
