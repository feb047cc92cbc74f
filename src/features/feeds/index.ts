export { FeedHealthScreen } from './FeedHealthScreen';
