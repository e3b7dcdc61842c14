/** Phones deliver no key events to a view. */
export const HAS_SUBMIT_SHORTCUT: boolean = false;

export function getSubmitShortcutProps(_onSubmit: () => void): object {
  return {};
}
