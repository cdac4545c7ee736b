declare module '*.wav' {
  /** Metro gives an asset's address on the web. */
  const address: string;
  export default address;
}
