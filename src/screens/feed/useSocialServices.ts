export function useSocialServices(): void {}
