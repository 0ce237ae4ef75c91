/// <reference types="expo/types" />
/// <reference types="nativewind/types" />

declare module '*.jpg' {
  const assetId: number;
  export default assetId;
}

declare module '*.svg' {
  const assetId: number;
  export default assetId;
}
