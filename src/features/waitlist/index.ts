export { JoinWaitlistScreen } from './JoinWaitlistScreen';
export { OfferStatus } from './OfferStatus';
export { OpenOffers } from './OpenOffers';
export { useOffer } from './useOffer';
export { WaitlistScreen } from './WaitlistScreen';
