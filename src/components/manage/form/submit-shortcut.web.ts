import type { KeyboardEvent } from 'react';

export const HAS_SUBMIT_SHORTCUT = true;

/** View props that call `onSubmit` on Ctrl+Enter or Cmd+Enter. A long form's button is 100 Tab stops from its top. */
export function getSubmitShortcutProps(onSubmit: () => void): object {
  function handleKeyDown(event: KeyboardEvent): void {
    if (event.key !== 'Enter' || !(event.ctrlKey || event.metaKey)) return;
    // React also delivers the events of a sheet that a field has opened.
    if (!(event.target instanceof Node && event.currentTarget.contains(event.target))) return;
    event.preventDefault();
    event.stopPropagation();
    onSubmit();
  }

  // A `TextInput` stops its key events from bubbling.
  return { onKeyDownCapture: handleKeyDown };
}
