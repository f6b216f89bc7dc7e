/** A phone app cannot be reloaded. */
export function useReloadWarning() {}
