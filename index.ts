import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { randomUUID } from 'expo-crypto';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';

import { AppRoot } from './src/bootstrap/AppRoot';
import { createDeviceServices } from './src/services/device/createDeviceServices';

// Hermes has no `crypto` global, and ical-generator calls `crypto.randomUUID` for every event.
Object.assign(globalThis, { crypto: { randomUUID } });

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL is not set; start the app with `npm run dev`');

const services = createDeviceServices({ apiUrl });

preventAutoHideAsync().catch(services.logError);
registerRootComponent(() => createElement(AppRoot, { services }));
