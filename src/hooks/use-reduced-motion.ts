import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

const useReducedMotionStore = create<{ isEnabled: boolean }>(() => ({ isEnabled: false }));

function setReducedMotion(isEnabled: boolean): void {
  useReducedMotionStore.setState({ isEnabled });
}

void AccessibilityInfo.isReduceMotionEnabled().then(setReducedMotion);
AccessibilityInfo.addEventListener('reduceMotionChanged', setReducedMotion);

export function useReducedMotion(): boolean {
  return useReducedMotionStore((state) => state.isEnabled);
}
