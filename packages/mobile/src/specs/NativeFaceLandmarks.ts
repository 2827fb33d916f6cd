import { TurboModuleRegistry, type TurboModule } from 'react-native';

/** In pixels of the picture, from its top left corner. */
export type FacePoint = { x: number; y: number };

export type NativeFace = {
  /** The centres of the two eyes, in any order. */
  eyes: FacePoint[];
  /** The tip of the nose. Android has only its base for all but the most prominent face. */
  nose: FacePoint;
  /** The outline of the outer lips on iOS, the two corners of the mouth on Android. */
  mouth: FacePoint[];
};

export interface Spec extends TurboModule {
  /** The faces in an upright JPEG that have every landmark. Rejects if it can't be decoded. */
  detect(jpegBase64: string): Promise<NativeFace[]>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeFaceLandmarks');
