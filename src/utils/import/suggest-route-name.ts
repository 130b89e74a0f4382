import { MAX_ROUTE_NAME_LENGTH } from '@/domain/library/route-name';

const DEFAULT_NAME = 'New route';
const EXTENSION_PATTERN = /\.(?:gpx|tcx|fit|xml|gz)\b/gi;
/** Devices and downloads are often named by a timestamp or an identifier alone. */
const MACHINE_NAME_PATTERN = /^[\d\s.:+TZ-]*$/;

const removeUnderscores = (text: string) => text.replaceAll('_', ' ').trim();

/** The name in the file, else the file's own name. */
export function suggestRouteName({ name, fileName }: { name: string | null; fileName: string }) {
  const candidates = [name ?? '', removeUnderscores(fileName.replaceAll(EXTENSION_PATTERN, ''))];
  const suggestion = candidates.find((text) => !MACHINE_NAME_PATTERN.test(removeUnderscores(text)));
  // Cutting can split the surrogate pair of an emoji.
  return (suggestion ?? DEFAULT_NAME)
    .slice(0, MAX_ROUTE_NAME_LENGTH)
    .replace(/[\uD800-\uDBFF]$/, '');
}
