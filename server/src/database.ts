import type {
  AttemptRepository,
  SessionRepository,
  SignInLinkRepository,
  UserRepository,
} from './auth/authRepositories';
import type { PhotoRepository } from './photos/photoRepository';
import type { RecordRepository } from './sync/recordRepository';
import type { TeamRepository } from './teams/teamRepository';

export interface Repositories {
  users: UserRepository;
  sessions: SessionRepository;
  signInLinks: SignInLinkRepository;
  attempts: AttemptRepository;
  teams: TeamRepository;
  records: RecordRepository;
  photos: PhotoRepository;
}

export interface Database extends Repositories {
  /** To avoid deadlocks, an `operation` that locks a team and a user locks the team first. */
  runTransaction: <Result>(
    operation: (transaction: Repositories) => Promise<Result>,
  ) => Promise<Result>;
  /** Rejects when the database does not answer. */
  checkConnection: () => Promise<void>;
  close: () => Promise<void>;
}
