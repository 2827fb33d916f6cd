import 'i18next';

import type demo from './demo/en.json';
import type desk from './desk/en.json';
import type guest from './guest/en.json';
import type proof from './proof/en.json';
import type shared from './shared/en.json';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {
      translation: typeof shared & typeof desk & typeof guest & typeof proof & typeof demo;
    };
  }
}
