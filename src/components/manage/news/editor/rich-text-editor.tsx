'use dom';

import { TableKit } from '@tiptap/extension-table';
import { EditorContent, useEditor } from '@tiptap/react';
import { StarterKit } from '@tiptap/starter-kit';
import { type DOMProps, IS_DOM, useDOMImperativeHandle } from 'expo/dom';
import type { ReactElement, Ref } from 'react';

import type { Palette } from '@domain/common/palette';
import { NEWS_BODY_CLASS } from '@domain/news/body-style';
import { NEWS_LINK_PATTERN, parseLinkAddress } from '@domain/news/link-address';

import { cleanPastedHtml } from './clean-pasted-html';
import { buildEditorCss, buildWebViewCss } from './editor-css';
import { EditorToolbar } from './editor-toolbar';
import type { EditorLabels, RichTextEditorHandle } from './editor-types';

/** ProseMirror reads the result of a keyboard's composition up to 20 ms after it ends. */
const COMPOSITION_DELAY_MS = 50;

/** Only formats that the server's allow-list keeps. */
const EXTENSIONS = [
  StarterKit.configure({
    code: false,
    codeBlock: false,
    heading: { levels: [2, 3] },
    link: {
      openOnClick: false,
      defaultProtocol: 'https',
      HTMLAttributes: { target: null, rel: null },
      // Autolinking passes the text as typed, before it has a scheme.
      isAllowedUri: (url) => NEWS_LINK_PATTERN.test(url) || parseLinkAddress(url) !== null,
    },
  }),
  TableKit,
];

export interface RichTextEditorProps {
  ref: Ref<RichTextEditorHandle>;
  dom?: DOMProps;
  initialHtml: string;
  label: string;
  labels: EditorLabels;
  palette: Palette;
  fontScale: number;
  isInvalid: boolean;
  onChange: (html: string) => void;
  onFocusChange: (isFocused: boolean) => void;
  onFlush: () => void;
}

/**
 * An Expo DOM component, which requires a default export. On a phone it runs in a web view, so its props must be
 * serialisable and its callbacks are asynchronous.
 */
export default function RichTextEditor({
  ref,
  initialHtml,
  label,
  labels,
  palette,
  fontScale,
  isInvalid,
  onChange,
  onFocusChange,
  onFlush,
}: RichTextEditorProps): ReactElement {
  const editor = useEditor({
    extensions: EXTENSIONS,
    content: initialHtml,
    immediatelyRender: true,
    editorProps: {
      attributes: {
        class: NEWS_BODY_CLASS,
        role: 'textbox',
        'aria-multiline': 'true',
        'aria-label': label,
        'aria-invalid': String(isInvalid),
      },
      transformPastedHTML: cleanPastedHtml,
    },
    // The editor keeps a final empty paragraph for the caret, which is not a change to the story.
    onUpdate: (update) => onChange(update.editor.getHTML().replace(/<p><\/p>$/, '')),
    onFocus: () => onFocusChange(true),
    onBlur: () => onFocusChange(false),
  });

  useDOMImperativeHandle(
    ref,
    () => ({
      focus: () => editor.commands.focus(),
      flushInput: () => {
        // Losing focus commits the word that a phone's keyboard is still composing.
        editor.view.dom.blur();
        setTimeout(() => onFlush(), COMPOSITION_DELAY_MS);
      },
    }),
    [editor, onFlush]
  );

  return (
    <div className="editor" data-invalid={isInvalid}>
      <style>{buildEditorCss(palette)}</style>
      {IS_DOM ? <style>{buildWebViewCss(fontScale)}</style> : null}
      <EditorToolbar editor={editor} labels={labels} />
      <EditorContent editor={editor} className="editor-content" />
    </div>
  );
}
