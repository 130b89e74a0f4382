import { Pressable } from 'react-native';

import { openLink } from './open-link';
import { Text } from './text';

/** A small link to a web page, for credits and legal notices. */
export function TextLink({ label, url }: { label: string; url: string }) {
  return (
    <Pressable
      role="link"
      onPress={() => openLink(url)}
      className="min-h-11 max-w-full justify-center self-center px-2 py-1 active:opacity-60"
    >
      <Text variant="small" color="muted" className="text-center underline">
        {label}
      </Text>
    </Pressable>
  );
}
