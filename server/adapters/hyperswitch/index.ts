export { createHyperswitchProcessor } from './processor';
export { hyperswitchSettingsSchema } from './settings';
