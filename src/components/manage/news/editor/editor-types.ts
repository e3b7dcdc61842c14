import type { DOMImperativeFactory } from 'expo/dom';

import type translations from '@/translations/en/manage-content.json';

/** Passed as a prop because i18next is not loaded in the web view. */
export type EditorLabels = typeof translations.editor;

/** Resolves with the URL for typed text, or null if it is not an address. */
export type LinkAddressParser = (text: string) => Promise<string | null>;

export interface RichTextEditorHandle extends DOMImperativeFactory {
  focus: () => void;
  /** Reports any pending input through `onChange`, then calls `onFlush`. */
  flushInput: () => void;
}
