export * from './InlineVideo';
export * from './MediaField';
export * from './MediaGallery';
export * from './MediaImage';
export * from './MediaStrip';
export * from './MediaViewer';
export * from './useMediaPicker';
