declare module '*.css';

declare module '*.png' {
  /** The id that Metro assigns to a bundled asset. */
  const assetId: number;
  export default assetId;
}
