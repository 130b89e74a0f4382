import { useHeaderHeight } from 'expo-router/react-navigation';
import type { Ref } from 'react';
import {
  KeyboardAvoidingView,
  Platform,
  ScrollView,
  type ScrollViewProps,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

interface ScreenProps extends ScrollViewProps {
  ref?: Ref<ScrollView>;
}

/** A scrolling page whose content stays clear of the system bars and the keyboard. */
export function Screen({ children, ...props }: ScreenProps) {
  const headerHeight = useHeaderHeight();
  const insets = useSafeAreaInsets();
  // The iOS scroll view applies the safe area and the keyboard inset by itself.
  const needsInsets = Platform.OS !== 'ios';
  const insetPadding = {
    paddingTop: headerHeight > 0 ? 0 : insets.top,
    paddingBottom: insets.bottom,
  };
  return (
    <KeyboardAvoidingView
      behavior="padding"
      enabled={needsInsets}
      keyboardVerticalOffset={headerHeight}
      style={{ flex: 1 }}
    >
      <ScrollView
        automaticallyAdjustKeyboardInsets
        contentInsetAdjustmentBehavior="automatic"
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={needsInsets && insetPadding}
        {...props}
      >
        <View className="gap-5 px-4 pb-8 pt-3">{children}</View>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}
