declare module '*.wasm' {
  /** In a web bundle, Metro resolves an asset to the URL that serves it. */
  const url: string;
  export default url;
}
