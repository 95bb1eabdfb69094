import type { Formatter } from '../../core/formatter';
import type { IsoInstant } from '../../domain/dates';
import type { Member } from '../../domain/records/team';
import type { RecordSet } from '../../domain/recordSet';
import type { ScheduledNotification } from '../../services/deviceServices';

export interface Reminder extends ScheduledNotification {
  /** Describes it in a list. `body` cannot, because its "today" is the date of `triggerAt`. */
  summary?: string;
}

/** Defers formatting, which is slow on a phone, until the soonest reminders are selected. */
export interface ReminderCandidate {
  triggerAt: IsoInstant;
  createReminder: () => Reminder;
}

export interface ReminderContext {
  records: RecordSet;
  /** The member who is signed in on this phone. */
  member: Member;
  currentTime: IsoInstant;
  formatter: Formatter;
}
