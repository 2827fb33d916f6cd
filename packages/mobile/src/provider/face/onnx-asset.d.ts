/** Metro gives an asset's number in its registry. */
declare module '*.onnx' {
  const asset: number;
  export default asset;
}
