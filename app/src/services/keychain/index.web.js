const KEY = 'dog-breed-matching/session';

/** A browser has no keychain. The secret outlasts a reload, and ends with the tab. */
export const keychain = {
  read: async () => sessionStorage.getItem(KEY),
  write: async (secret) => sessionStorage.setItem(KEY, secret),
  clear: async () => sessionStorage.removeItem(KEY),
};
