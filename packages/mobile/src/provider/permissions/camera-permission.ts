import { Platform } from 'react-native';
import { openSettings, PERMISSIONS, request } from 'react-native-permissions';

import { i18n } from '../language/i18n';
import type { CameraPermission } from './types';

export const cameraPermission: CameraPermission = {
  async request(reason) {
    const camera = Platform.OS === 'ios' ? PERMISSIONS.IOS.CAMERA : PERMISSIONS.ANDROID.CAMERA;
    // Android shows this before asking a second time. iOS has its text in Info.plist.
    const rationale = { title: '', message: reason, buttonPositive: i18n.t('common.continue') };
    const status = await request(camera, rationale);
    return status === 'granted' || status === 'unavailable' ? status : 'denied';
  },
  openSettings: () => openSettings('application'),
};
