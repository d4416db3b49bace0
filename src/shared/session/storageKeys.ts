/** Sign-out removes every AsyncStorage entry whose key has this prefix. */
export const USER_STORAGE_KEY_PREFIX = "benestare.user.";

export const PROFILE_STORAGE_KEY = `${USER_STORAGE_KEY_PREFIX}profile`;
export const QUERY_CACHE_STORAGE_KEY = `${USER_STORAGE_KEY_PREFIX}queryCache`;
