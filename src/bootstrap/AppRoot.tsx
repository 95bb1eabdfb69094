import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';

import type { AppServices } from '../services/appServices';
import { AppProviders } from './AppProviders';

const routeContext = require.context('../../app');

export function AppRoot({ services }: { services: AppServices }): ReactNode {
  return (
    <AppProviders services={services}>
      <ExpoRoot context={routeContext} />
    </AppProviders>
  );
}
