import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';

import { AppRoot } from '../../src/bootstrap/AppRoot';
import { createPreviewServices } from './services/createPreviewServices';

const services = createPreviewServices();

function PreviewApp(): ReactElement {
  return <AppRoot services={services} />;
}

registerRootComponent(PreviewApp);
