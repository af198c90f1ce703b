export function useTripServices(): void {}
