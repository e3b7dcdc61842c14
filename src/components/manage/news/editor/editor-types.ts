import type { DOMImperativeFactory } from 'expo/dom';

import type translations from '@/translations/en/manage-content.json';

/** Passed as a prop because i18next is not loaded in the web view. */
export type EditorLabels = typeof translations.editor;

export interface RichTextEditorHandle extends DOMImperativeFactory {
  focus: () => void;
  /** Reports any pending input through `onChange`, then calls `onFlush`. */
  flushInput: () => void;
}
