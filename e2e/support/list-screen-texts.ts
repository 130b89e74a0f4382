import { getDefaultNormalizer, screen } from '@testing-library/react-native';
import type { ReactTestInstance } from 'react-test-renderer';

function getTextContent(node: ReactTestInstance | string): string {
  return typeof node === 'string' ? node : node.children.map(getTextContent).join('');
}

/** Skips the screens that stay mounted beneath the open one. */
function listHostElements(node: ReactTestInstance | string): ReactTestInstance[] {
  if (typeof node === 'string' || (node.type === 'RNSScreen' && node.props['aria-hidden']))
    return [];
  const descendants = node.children.flatMap(listHostElements);
  return typeof node.type === 'string' ? [node, ...descendants] : descendants;
}

/** All that a rider can read or hear: text, SVG text, field values and accessibility text. */
export function listScreenTexts(): string[] {
  return listHostElements(screen.UNSAFE_root)
    .flatMap((node) => [
      node.type === 'Text' && getTextContent(node),
      node.props.content,
      node.props.value,
      node.props.placeholder,
      node.props['aria-label'] ?? node.props.accessibilityLabel,
      node.props['aria-valuetext'] ?? node.props.accessibilityValue?.text,
      node.props.accessibilityHint,
    ])
    .filter((text) => typeof text === 'string')
    .map(getDefaultNormalizer());
}
