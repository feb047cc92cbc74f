import { useEffect, useRef } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import type { ColorName } from '@/src/constants/colors';
import { useBackButton } from '@/src/hooks/useBackButton';
import { AppText } from '../content/AppText';
import { FadeIn } from './FadeIn';

interface DialogAction {
  label: string;
  onPress: () => void;
  isDestructive?: boolean;
}

export interface DialogProps {
  title: string;
  message?: string;
  actions: DialogAction[];
  /** Also runs on Android's back button and on VoiceOver's escape gesture. */
  cancelAction: DialogAction;
}

function DialogButton({ label, onPress, color }: DialogAction & { color: ColorName }) {
  return (
    <Pressable
      role="button"
      className="min-h-[52px] min-w-[49%] max-w-full grow justify-center bg-card px-3 py-2 active:bg-muted"
      onPress={onPress}
    >
      <AppText variant="row" color={color} className="text-center">
        {label}
      </AppText>
    </Pressable>
  );
}

/** An overlay, not a native modal: iOS cannot present one while another is opening or closing. */
export function Dialog({ title, message, actions, cancelAction }: DialogProps) {
  const panelRef = useRef<View>(null);
  useBackButton(true, cancelAction.onPress);

  // Takes the keyboard focus from the control that opened the dialog.
  useEffect(() => panelRef.current?.focus(), []);

  return (
    <FadeIn
      accessibilityViewIsModal
      style={StyleSheet.absoluteFill}
      onAccessibilityEscape={cancelAction.onPress}
    >
      <View className="flex-1 items-center justify-center bg-scrim px-5 py-16">
        <View
          ref={panelRef}
          role="alertdialog"
          aria-modal
          aria-label={title}
          tabIndex={-1}
          className="w-full max-w-80 shrink overflow-hidden rounded-card bg-card outline-none"
        >
          <ScrollView
            alwaysBounceVertical={false}
            className="grow-0"
            contentContainerClassName="gap-2 px-5 py-6"
          >
            <AppText role="heading" variant="heading" className="text-center">
              {title}
            </AppText>
            {message ? (
              <AppText color="label" className="text-center">
                {message}
              </AppText>
            ) : null}
          </ScrollView>
          {/* Two buttons share a row, and stack when a label needs more than its half. */}
          <View
            className={`gap-px bg-border pt-px ${actions.length === 1 ? 'flex-row-reverse flex-wrap' : ''}`}
          >
            {actions.map((action) => (
              <DialogButton
                key={action.label}
                {...action}
                color={action.isDestructive ? 'danger' : 'primary'}
              />
            ))}
            <DialogButton {...cancelAction} color={actions.length > 0 ? 'secondary' : 'primary'} />
          </View>
        </View>
      </View>
    </FadeIn>
  );
}
