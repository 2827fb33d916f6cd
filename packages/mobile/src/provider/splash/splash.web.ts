export const hideSplash = (): void => document.getElementById('splash')?.remove();
