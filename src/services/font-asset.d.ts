declare module '*.ttf' {
  /** In a phone bundle, Metro resolves an asset to its ID in the asset registry. */
  const assetId: number;
  export default assetId;
}
