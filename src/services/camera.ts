import { Platform } from 'react-native';

/** expo-camera cannot list a phone's cameras. A missing one is reported through `onMountError`. */
export async function hasCamera(): Promise<boolean> {
  return true;
}

/** expo-camera cannot query the torch, and ignores `enableTorch` without one. Most iPads have none. */
export async function hasTorch(): Promise<boolean> {
  return !(Platform.OS === 'ios' && Platform.isPad);
}

/** A phone's decoder is part of the installed app. */
export async function loadQrDecoder(): Promise<void> {}
