export * from './BrowseScreen';
export * from './FormSegmentedControl';
export * from './LayerHeader';
export * from './LocationCard';
export * from './LocationField';
export * from './MetaLine';
export * from './useLayerCenter';
