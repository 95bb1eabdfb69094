export { CrashScreen as ErrorBoundary } from '../src/bootstrap/CrashScreen';
export { RootLayout as default } from '../src/bootstrap/RootLayout';
