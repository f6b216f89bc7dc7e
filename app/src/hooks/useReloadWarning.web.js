import { useEffect } from 'react';

/** Has the browser ask before it closes or reloads the page, while `hasUnsaved`. */
export function useReloadWarning(hasUnsaved) {
  useEffect(() => {
    if (!hasUnsaved) return undefined;
    const ask = (event) => event.preventDefault();
    window.addEventListener('beforeunload', ask);
    return () => window.removeEventListener('beforeunload', ask);
  }, [hasUnsaved]);
}
