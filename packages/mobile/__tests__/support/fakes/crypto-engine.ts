// The C++ objects under react-native-quick-crypto, on Node's OpenSSL and as far as the app needs
// them. The library's own TypeScript, `crypto.subtle` included, runs for real on top.
import { Buffer } from 'node:buffer';
import * as node from 'node:crypto';

const [SECRET, PUBLIC] = [0, 1];
const X25519_PREFIX = {
  public: Buffer.from('302a300506032b656e032100', 'hex'),
  private: Buffer.from('302e020100300506032b656e04220420', 'hex'),
};

const out = (bytes: Uint8Array) => Uint8Array.from(bytes).buffer;

/** As strict as Nitro, which takes no typed array in place of an ArrayBuffer. */
function bytesOf(buffer: ArrayBuffer) {
  if (!(buffer instanceof ArrayBuffer)) throw new TypeError('Not an ArrayBuffer');
  return Buffer.from(buffer.slice(0));
}

const publicKey = (key: Buffer) => node.createPublicKey({ key, format: 'der', type: 'spki' });
const privateKey = (key: Buffer) => node.createPrivateKey({ key, format: 'der', type: 'pkcs8' });
const withPrefix = (type: 'public' | 'private', raw: ArrayBuffer) =>
  Buffer.concat([X25519_PREFIX[type], bytesOf(raw)]);
const der = (key: node.KeyObject) =>
  key.export({ format: 'der', type: key.type === 'public' ? 'spki' : 'pkcs8' });

function keyHandle() {
  let key: node.KeyObject;
  return {
    init(type: number, data: ArrayBuffer, format?: number) {
      if (type === SECRET) key = node.createSecretKey(bytesOf(data));
      else if (type !== PUBLIC) key = privateKey(bytesOf(data));
      // With no format, the C++ takes 32 bytes for a raw X25519 key.
      else key = publicKey(format === undefined ? withPrefix('public', data) : bytesOf(data));
      return true;
    },
    exportKey: () => out(key.type === 'secret' ? key.export() : der(key).subarray(-32)),
    exportRawPublic: () => out(der(key).subarray(-32)),
    exportJwk: (members: object) => ({ ...members, ...key.export({ format: 'jwk' }) }),
    getAsymmetricKeyType: () => key.asymmetricKeyType,
    getSymmetricKeySize: () => key.symmetricKeySize,
  };
}

function x25519() {
  let pair: node.KeyPairKeyObjectResult;
  return {
    setCurve: (curve: string) => expect(curve).toBe('x25519'),
    generateKeyPair: async () => void (pair = node.generateKeyPairSync('x25519')),
    getPublicKey: () => out(der(pair.publicKey)),
    getPrivateKey: () => out(der(pair.privateKey)),
    diffieHellman: (own: ArrayBuffer, theirs: ArrayBuffer) =>
      out(
        node.diffieHellman({
          privateKey: privateKey(withPrefix('private', own)),
          publicKey: publicKey(withPrefix('public', theirs)),
        }),
      ),
  };
}

function digester() {
  let state: node.Hash | ReturnType<typeof node.createHmac>;
  return {
    createHash: (name: string) => void (state = node.createHash(name)),
    createHmac: (name: string, key: ArrayBuffer) => {
      state = node.createHmac(name, bytesOf(key));
    },
    update: (data: ArrayBuffer) => void state.update(bytesOf(data)),
    digest: () => out(state.digest()),
  };
}

function createCipher(options: {
  isCipher: boolean;
  cipherType: node.CipherGCMTypes;
  cipherKey: ArrayBuffer;
  iv: ArrayBuffer;
}) {
  const create = options.isCipher ? node.createCipheriv : node.createDecipheriv;
  const cipher = create(
    options.cipherType,
    bytesOf(options.cipherKey),
    bytesOf(options.iv),
  ) as node.CipherGCM & node.DecipherGCM;
  return {
    setAAD: (data: ArrayBuffer) => void cipher.setAAD(bytesOf(data)),
    setAuthTag: (tag: ArrayBuffer) => void cipher.setAuthTag(bytesOf(tag)),
    update: (data: ArrayBuffer) => out(cipher.update(bytesOf(data))),
    final: () => out(cipher.final()),
    getAuthTag: () => out(cipher.getAuthTag()),
  };
}

const OBJECTS: Record<string, () => object> = {
  CipherFactory: () => ({ createCipher }),
  EdKeyPair: x25519,
  Hash: digester,
  Hmac: digester,
  Hkdf: () => ({
    deriveKeySync: (
      hash: string,
      key: ArrayBuffer,
      salt: ArrayBuffer,
      info: ArrayBuffer,
      length: number,
    ) => out(new Uint8Array(node.hkdfSync(hash, bytesOf(key), salt, info, length))),
  }),
  KeyObjectHandle: keyHandle,
  Random: () => ({ randomFillSync: node.randomFillSync }),
  Utils: () => ({
    timingSafeEqual: (a: ArrayBuffer, b: ArrayBuffer) =>
      node.timingSafeEqual(bytesOf(a), bytesOf(b)),
  }),
};

/** The library makes a few objects at import that the app never calls. */
export const NitroModules = { createHybridObject: (name: string) => OBJECTS[name]?.() ?? {} };
