// Browsers have no keychain. The server's Content Security Policy keeps foreign scripts out.
export const readSecret = async (key) => localStorage.getItem(key);
export const writeSecret = async (key, value) => localStorage.setItem(key, value);
export const deleteSecret = async (key) => localStorage.removeItem(key);
