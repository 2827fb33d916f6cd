// Import this first. It leaves Intl as Hermes has it, then applies the app's polyfills.
const ON_HERMES = ['Collator', 'DateTimeFormat', 'NumberFormat', 'getCanonicalLocales'];

/** Node's own Intl, as the reference that the polyfills are compared with. */
export const fullIntl = Object.create(null, Object.getOwnPropertyDescriptors(Intl)) as typeof Intl;

for (const name of Object.getOwnPropertyNames(Intl)) {
  if (!ON_HERMES.includes(name)) Reflect.deleteProperty(Intl, name);
}

jest.requireActual('../../src/provider/language/intl-polyfills');
