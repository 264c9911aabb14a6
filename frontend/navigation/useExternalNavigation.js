export function useExternalNavigation() {}
