export function useOfflineServices(): void {}
