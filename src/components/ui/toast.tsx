import type { ComponentProps } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { Banner } from './banner';

/** Keeps a toast above the tab bar. */
const BOTTOM_OFFSET = 68;
export const TOAST_DURATION_MILLISECONDS = 5000;

type ToastContent = ComponentProps<typeof Banner> & { message: string };

const TOAST_CONFIG: ToastConfig = {
  banner: ({ props, isVisible }: ToastConfigParams<ToastContent>) => (
    <View aria-hidden={!isVisible} className="w-full px-4">
      <View className="rounded-card bg-ink p-0.5">
        <Banner {...props} />
      </View>
    </View>
  ),
};

export function ToastHost() {
  const insets = useSafeAreaInsets();
  return (
    <Toast
      config={TOAST_CONFIG}
      position="bottom"
      bottomOffset={insets.bottom + BOTTOM_OFFSET}
      visibilityTime={TOAST_DURATION_MILLISECONDS}
    />
  );
}

/** Shows a temporary message. Pressing its action also hides it. */
export function showToast({ action, ...content }: ToastContent) {
  const hidingAction = action && {
    label: action.label,
    onPress: () => {
      Toast.hide();
      action.onPress();
    },
  };
  Toast.show({ type: 'banner', props: { ...content, action: hidingAction } });
  AccessibilityInfo.announceForAccessibility(content.message);
}
