import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from './icon-button';
import { Text } from './text';
import { ThemeScope } from './theme-scope';

interface SheetProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** A modal panel at the bottom of the screen. It is open for as long as it is rendered. */
export function Sheet({ title, onClose, children }: SheetProps) {
  const insets = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      <ThemeScope className="flex-1">
        <Pressable
          aria-hidden
          accessible={false}
          onPress={onClose}
          className="absolute inset-0 bg-backdrop"
        />
        <KeyboardAvoidingView behavior="padding" style={{ marginTop: 'auto', maxHeight: '92%' }}>
          <View
            className="shrink rounded-t-3xl border-keyline border-b-0 border-outline bg-ground"
            style={{ paddingBottom: insets.bottom }}
          >
            <View className="flex-row items-center justify-between gap-3 py-2 pl-4 pr-2">
              <Text variant="heading" role="heading" numberOfLines={2} className="shrink">
                {title}
              </Text>
              <IconButton icon="close" label="Close" onPress={onClose} />
            </View>
            <ScrollView keyboardShouldPersistTaps="handled" alwaysBounceVertical={false}>
              <View className="gap-4 px-4 pb-5">{children}</View>
            </ScrollView>
          </View>
        </KeyboardAvoidingView>
      </ThemeScope>
    </Modal>
  );
}
