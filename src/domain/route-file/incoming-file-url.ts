/** expo-sharing opens the app with this URL after a share. The file itself is in its payloads. */
export const isShareUrl = (url: string) => /^[\w+.-]+:\/\/expo-sharing\b/.test(url);

/** "Open with" gives a `file:` URL on iOS and a `content:` URL on Android. */
export const isOpenWithUrl = (url: string) => /^(?:file|content):/.test(url);
