export { InboxButton } from './InboxButton';
export { InboxScreen } from './InboxScreen';
export { PushDeniedBanner } from './PushDeniedBanner';
export { useNoticeEffects } from './useNoticeEffects';
export { usePushPermission } from './usePushPermission';
