import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';

export function UnknownRouteRedirect(): ReactNode {
  return <Redirect href="/" />;
}
