import { openURL } from 'expo-linking';

import { showToast } from './toast';

/** Opens a web address outside the app. */
export function openLink(url: string) {
  openURL(url).catch(() => showToast({ tone: 'danger', message: `Couldn’t open ${url}` }));
}
