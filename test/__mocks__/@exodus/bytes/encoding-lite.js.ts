import { TextDecoder } from 'node:util';

// The real module, loaded with Node's TextDecoder. The library takes a global Buffer as proof of a
// complete TextDecoder, but jest-expo installs Expo's UTF-8-only one beside Node's Buffer. A phone
// has no global Buffer, so the library uses its own decoder there.
const installedTextDecoder = globalThis.TextDecoder;
globalThis.TextDecoder = TextDecoder;
module.exports = jest.requireActual('@exodus/bytes/encoding-lite.js');
globalThis.TextDecoder = installedTextDecoder;
