export { BriefingScreen as default } from '../../../src/features/briefing';
