import { act, screen } from '@testing-library/react-native';

import { encodePicture } from '../../src/provider/face/raster';
import { sendFrame } from './fakes/frame-output';
import { nativeModules } from './fakes/native-modules';

/** What the front camera sees. */
export const SELFIE = encodePicture({ data: new Uint8Array(256).fill(99), width: 8, height: 8 });

/** Shows a face for one frame, with its nose this far aside, as iOS would report it. */
export async function showFace(noseOffset: number, pause = sleep): Promise<void> {
  const at = (x: number, y: number) => ({ x: 240 + x, y: 260 + y });
  nativeModules.NativeFaceLandmarks.detect.mockResolvedValue([
    {
      eyes: [at(50, 0), at(-50, 0)],
      nose: at(noseOffset, 60),
      mouth: [at(0, 100), at(40, 110), at(0, 125), at(-40, 110)],
    },
  ]);
  await act(async () => {
    sendFrame(Buffer.from(SELFIE.base64, 'base64'));
    await pause(110);
  });
}

/** Waits as long as it takes: storage runs on real threads, whatever the test's clock does. */
export async function until(isTrue: () => unknown, pause = sleep): Promise<void> {
  while (!isTrue()) await act(() => pause(1));
}

export const selfieCameraOpens = (pause = sleep): Promise<void> =>
  until(() => screen.queryByLabelText('Selfie camera'), pause);

/** Turns a face as the English prompts ask, until the selfie camera closes. */
export async function followSelfiePrompts(pause = sleep): Promise<void> {
  await selfieCameraOpens(pause);
  for (let frame = 0; screen.queryByLabelText('Selfie camera'); frame++) {
    if (frame > 200) throw new Error('The selfie was not taken');
    const side = screen.queryByText(/your left/) ? 1 : screen.queryByText(/your right/) ? -1 : 0;
    await showFace(35 * side, pause);
  }
}

function sleep(ms: number): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, ms));
}
