declare module 'des.js' {
  interface Options {
    type: 'encrypt' | 'decrypt';
    key: Uint8Array;
    iv: Uint8Array;
    padding: boolean;
  }
  interface Cipher {
    create(options: Options): { final(data: Uint8Array): number[] };
  }
  const des: { DES: Cipher; EDE: Cipher; CBC: { instantiate(base: Cipher): Cipher } };
  export default des;
}
