import { useSyncExternalStore } from 'react';

const DEFAULT_FONT_SIZE = 16;

function readTextScale(): number {
  return parseFloat(getComputedStyle(document.documentElement).fontSize) / DEFAULT_FONT_SIZE;
}

/** Browsers have no event for the root font size, so this observes an element that is 1rem wide. */
function subscribeToTextScale(listener: () => void): () => void {
  const probe = document.body.appendChild(document.createElement('div'));
  probe.style.width = '1rem';
  const observer = new ResizeObserver(listener);
  observer.observe(probe);
  return () => {
    observer.disconnect();
    probe.remove();
  };
}

/** react-native-web always reports a `fontScale` of 1. */
export function useTextScale(): number {
  return useSyncExternalStore(subscribeToTextScale, readTextScale);
}
