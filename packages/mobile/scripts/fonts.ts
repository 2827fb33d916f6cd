// Copies the phone's Noto fonts and their licence from npm packages into assets/fonts.
import { copyFileSync } from 'node:fs';
import { createRequire } from 'node:module';

const PACKAGES = {
  NotoSans: '@expo-google-fonts/noto-sans',
  NotoSansArabic: '@expo-google-fonts/noto-sans-arabic',
  NotoSansHebrew: '@expo-google-fonts/noto-sans-hebrew',
  NotoSansDevanagari: '@expo-google-fonts/noto-sans-devanagari',
};
const WEIGHTS = { Regular: '400Regular', Bold: '700Bold' };

function copy(source: string, name: string): void {
  const target = new URL(`../assets/fonts/${name}`, import.meta.url);
  copyFileSync(createRequire(import.meta.url).resolve(source), target);
}

for (const [family, name] of Object.entries(PACKAGES)) {
  for (const [weight, folder] of Object.entries(WEIGHTS)) {
    copy(`${name}/${folder}/${family}_${folder}.ttf`, `${family}-${weight}.ttf`);
  }
}
copy(`${PACKAGES.NotoSans}/LICENSE_FONT`, 'OFL.txt');
