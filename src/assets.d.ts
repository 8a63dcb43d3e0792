// Metro turns an imported font into an asset id.
declare module "*.ttf" {
  const assetId: number;
  export default assetId;
}
