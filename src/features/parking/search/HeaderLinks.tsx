import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import { AppText } from '@/src/components/common';
import { SINGLE_LINE_MAX_FONT_SCALE } from '@/src/constants/typography';
import { InboxButton } from '@/src/features/notices';
import { useRequireSignIn } from '@/src/navigation/signInFlow';

const SCREEN_NAMES = ['Bookings', 'Waitlist'] as const;

export function HeaderLinks() {
  const { t } = useTranslation();
  const navigateSignedIn = useRequireSignIn();
  return (
    <>
      {SCREEN_NAMES.map((name) => (
        <Pressable
          key={name}
          role="button"
          className="min-h-touch justify-center rounded-control px-2 active:bg-muted"
          onPress={() => navigateSignedIn(name)}
        >
          <AppText
            variant="label"
            color="primary"
            maxFontSizeMultiplier={SINGLE_LINE_MAX_FONT_SCALE}
          >
            {t(`parking.links.${name}`)}
          </AppText>
        </Pressable>
      ))}
      <InboxButton />
    </>
  );
}
