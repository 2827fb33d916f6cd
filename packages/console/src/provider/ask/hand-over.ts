const KEY = 'identity-check/handed-over-code';

/** Opens the console in this tab with a My QR link, so that it asks under the verified name. */
export function handOverToDesk(link: string): void {
  sessionStorage.setItem(KEY, link);
  location.assign('/console/');
}

/** The link that the My QR page handed over, once. */
export function takeHandedOver(): string | null {
  const link = sessionStorage.getItem(KEY);
  sessionStorage.removeItem(KEY);
  return link;
}
