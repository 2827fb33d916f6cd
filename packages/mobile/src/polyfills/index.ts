// What the shared code expects of a browser or Node, and Hermes lacks. The order matters.
import './expo-platform';
// TextDecoder, DOMException, structuredClone, and a URL that keeps a whole fragment.
import 'expo';
import 'react-native-get-random-values';
import './web-crypto';
import '../provider/language/intl-polyfills';
