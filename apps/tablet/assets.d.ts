// Metro turns an imported asset into its number in the asset registry.

declare module "*.otf" {
  const asset: number;
  export default asset;
}

declare module "*.png" {
  const asset: number;
  export default asset;
}

declare module "*.wav" {
  const asset: number;
  export default asset;
}
