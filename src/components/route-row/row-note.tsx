import { Pressable } from 'react-native';

import { Icon } from '../ui/icon';
import { Text } from '../ui/text';

interface RowNoteProps {
  text: string;
  actionLabel?: string;
  onPress?: () => void;
}

/** Takes the place of a row's chips, at the same height. */
export function RowNote({ text, actionLabel, onPress }: RowNoteProps) {
  return (
    <Pressable
      role={onPress && 'button'}
      disabled={!onPress}
      onPress={onPress}
      className="min-h-11 flex-1 flex-row items-center justify-between gap-3 rounded-control bg-inset px-3 py-1.5 active:opacity-60"
    >
      <Text variant="small" color="muted" className="shrink">
        {text}
      </Text>
      {actionLabel !== undefined && (
        <Text variant="smallStrong" color="link">
          {actionLabel}
        </Text>
      )}
      {onPress && actionLabel === undefined && <Icon name="forward" size={16} color="muted" />}
    </Pressable>
  );
}
