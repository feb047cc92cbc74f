import { useTranslation } from 'react-i18next';
import { Pressable, useWindowDimensions } from 'react-native';
import { AppText, IconButton } from '@/src/components/common';
import { InboxButton } from '@/src/features/notices';
import { useRequireSignIn } from '@/src/navigation/signInFlow';

const LINKS = [
  { screenName: 'Bookings', icon: 'calendar-outline' },
  { screenName: 'Waitlist', icon: 'hourglass-outline' },
] as const;

/** What the Spanish title, both labels and the bell need at the default text size. */
const MIN_LABELED_WIDTH = 350;

export function HeaderLinks() {
  const { t } = useTranslation();
  const navigateSignedIn = useRequireSignIn();
  const { width, fontScale } = useWindowDimensions();
  const showsLabels = width >= MIN_LABELED_WIDTH * fontScale;
  return (
    <>
      {LINKS.map(({ screenName, icon }) => {
        const label = t(`parking.links.${screenName}`);
        const openScreen = () => navigateSignedIn(screenName);
        return showsLabels ? (
          <Pressable
            key={screenName}
            role="button"
            className="min-h-touch justify-center rounded-control px-2 active:bg-muted"
            onPress={openScreen}
          >
            <AppText variant="label" color="primary">
              {label}
            </AppText>
          </Pressable>
        ) : (
          <IconButton key={screenName} icon={icon} label={label} onPress={openScreen} />
        );
      })}
      <InboxButton />
    </>
  );
}
