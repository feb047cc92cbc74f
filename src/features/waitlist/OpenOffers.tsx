import { Pressable } from 'react-native';
import { OfferCountdown } from './OfferCountdown';
import { useOpenOffer } from './useOpenOffer';
import { useWaitlist } from './useWaitlist';

/** A countdown for each open offer of the signed-in user. Tapping it opens the offer. */
export function OpenOffers() {
  const { openEntries, now } = useWaitlist();
  const openOffer = useOpenOffer();
  return openEntries
    .filter(({ status }) => status === 'offered')
    .map((entry) => (
      <Pressable
        key={entry.id}
        role="button"
        className="active:opacity-70"
        onPress={() => openOffer(entry)}
      >
        <OfferCountdown isLink entry={entry} now={now} />
      </Pressable>
    ));
}
