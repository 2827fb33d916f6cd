import { BarcodeDetector, prepareZXingModule } from 'barcode-detector/ponyfill';
import wasmUrl from 'zxing-wasm/reader/zxing_reader.wasm?url';

// Left alone, the decoder would fetch its wasm from a CDN.
prepareZXingModule({ overrides: { locateFile: () => wasmUrl } });

export const detector = new BarcodeDetector({ formats: ['qr_code'] });
