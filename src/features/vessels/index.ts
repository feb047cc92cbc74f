export { VesselsScreen } from './VesselsScreen';
