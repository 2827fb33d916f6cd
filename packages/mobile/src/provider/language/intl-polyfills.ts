// Hermes has Collator, DateTimeFormat and NumberFormat only. Without PluralRules, i18next picks
// wrong plurals silently. Each language's data is added when it is loaded (load-language.ts).
import '@formatjs/intl-locale/polyfill-force.js';
import '@formatjs/intl-pluralrules/polyfill-force.js';
import '@formatjs/intl-listformat/polyfill-force.js';
