/** The text of the first QR code in a frame, or null. The decoder loads on first use. */
export async function decodeQr(source: HTMLVideoElement | ImageData): Promise<string | null> {
  const { detector } = await import('./qr-detector');
  const [code] = await detector.detect(source);
  return code?.rawValue ?? null;
}
