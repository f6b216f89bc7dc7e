// expo-secure-store as an iPhone has it: the values outlive a reinstall.

export const secrets = new Map();

function checked(key) {
  if (!/^[\w.-]+$/.test(key)) throw new Error('Invalid key provided to SecureStore');
  return key;
}

export const getItemAsync = async (key) => secrets.get(checked(key)) ?? null;
export const setItemAsync = async (key, value) => void secrets.set(checked(key), value);
export const deleteItemAsync = async (key) => void secrets.delete(checked(key));
