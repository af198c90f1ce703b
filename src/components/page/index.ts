export * from './blockKinds';
export * from './PageBlocks';
export * from './QrCode';
export * from './ShareLinkSheet';
