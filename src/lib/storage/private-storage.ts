import { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY, getItem, setItem } from 'expo-secure-store';
import { createMMKV, deleteMMKV, type MMKV } from 'react-native-mmkv';

import { generateRandomHex } from '../random-hex';

const STORAGE_ID = 'bellcote-private';
const KEYCHAIN_KEY = 'private-storage-key';
const KEYCHAIN_OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };
/** In hexadecimal, this fills the 32 characters that MMKV allows. */
const KEY_BYTE_COUNT = 16;

let privateStorage: MMKV | undefined;

function createEncryptionKey(): string {
  // A backup restored onto another phone brings the file without its key.
  deleteMMKV(STORAGE_ID);
  const key = generateRandomHex(KEY_BYTE_COUNT);
  setItem(KEYCHAIN_KEY, key, KEYCHAIN_OPTIONS);
  return key;
}

/** Storage encrypted with a key that never leaves this device. Throws if the keychain is unavailable. */
export function getPrivateStorage(): MMKV {
  privateStorage ??= createMMKV({
    id: STORAGE_ID,
    encryptionKey: getItem(KEYCHAIN_KEY, KEYCHAIN_OPTIONS) ?? createEncryptionKey(),
    encryptionType: 'AES-256',
    recoveryStrategy: 'recover-on-error',
  });
  return privateStorage;
}
