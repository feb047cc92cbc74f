import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import { Sheet } from '@/src/components/common';
import { useFormat } from '@/src/hooks/useFormat';
import type { StayChoice } from '@/src/store/parkingSearchSlice';
import { StayEditor, type StayEditorProps } from './StayEditor';
import { StaySummary } from './StaySummary';

/** The summary of a stay, which opens its editor in a sheet. */
export function StayPicker({ stay, preset, onChange }: StayEditorProps) {
  const { t } = useTranslation();
  const { formatStay } = useFormat();
  const [isOpen, setIsOpen] = useState(false);
  const title = t('parking.stay.title');
  const frequency = stay.freq && t(`parking.stay.kinds.${stay.freq}`);

  function applyChoice(choice: StayChoice) {
    setIsOpen(false);
    onChange(choice);
  }

  return (
    <>
      <Pressable
        role="button"
        aria-label={[title, formatStay(stay), frequency].filter(Boolean).join(', ')}
        aria-expanded={isOpen}
        className="active:bg-muted"
        onPress={() => setIsOpen(true)}
      >
        <StaySummary stay={stay} isEditable />
      </Pressable>
      <Sheet title={title} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <StayEditor stay={stay} preset={preset} onChange={applyChoice} />
      </Sheet>
    </>
  );
}
