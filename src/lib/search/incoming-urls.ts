/** True for a URL of the schemes in app.config.ts's Android intent filter. */
export function isGeoUrl(url: string): boolean {
  return /^(geo|google\.navigation):/i.test(url);
}

/** True for the URL with which expo-sharing opens the app after it has stored the shared payloads. */
export function isShareUrl(url: string): boolean {
  return /^\w+:\/\/expo-sharing\/?$/.test(url);
}

/** True for a URL that a browser can open. Opening a `geo:` URL would only lead back to this app. */
export function isWebUrl(url: string): boolean {
  return /^https?:\/\//.test(url);
}
