export * from './Screen';
export * from './ScreenHeader';
