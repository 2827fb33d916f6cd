import { shownArea } from '../camera/area';
import { framePicture, framePixels } from '../camera/video-frame';
import { toGrey } from './grey-image';
import { pageArea } from './page-area';
import { PAGE_SIDE, type PageFrame } from './types';

/** Gives about 20 pixels to a character, which is as much as the model uses. */
const READING_SIDE = 1024;

/** Reads the part of a video that a viewfinder of this ratio shows. Fetches the model at first. */
export async function readBrowserFrame(video: HTMLVideoElement, ratio: number): Promise<PageFrame> {
  const { recogniseMrz } = await import('./mrz-recogniser');
  const shown = shownArea(video.videoWidth, video.videoHeight, ratio);
  const pixels = framePixels(video, READING_SIDE, shown);
  const { text, boxes } = recogniseMrz(toGrey(pixels));
  return {
    text,
    picture() {
      const { x, y, width, height } = pageArea(boxes, ratio, pixels);
      const scale = shown.width / pixels.width;
      return framePicture(video, PAGE_SIDE, {
        x: shown.x + x * scale,
        y: shown.y + y * scale,
        width: width * scale,
        height: height * scale,
      });
    },
  };
}
