import type { Page } from '@playwright/test';

import type { SampleTeam } from '../fixtures/seedSampleTeam';
import type { TestLoginName } from '../fixtures/testLogins';
import type { PreviewOptions } from '../preview/previewOptions';

/** One screen in one state. Each file in scenarios/ exports a list of these as `scenarios`. */
export interface Scenario {
  /** Unique, in kebab case. It starts the file name. */
  name: string;
  /** `longContent` is the owner of a sample team with very long text and 1,000 more jobs. */
  account: TestLoginName | 'longContent' | 'signedOut';
  path: string | ((team: SampleTeam) => string);
  previewOptions?: PreviewOptions;
  /** Disconnects after the first sync and before `prepare`. */
  isOffline?: boolean;
  /** Runs after the first sync. A scenario with `prepare` gets a team of its own. */
  prepare?: (page: Page, team: SampleTeam) => Promise<void>;
}
