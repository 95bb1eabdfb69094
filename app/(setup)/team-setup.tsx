export { TeamSetupScreen as default } from '../../src/features/teamSetup';
