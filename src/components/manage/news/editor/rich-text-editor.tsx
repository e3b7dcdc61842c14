'use dom';

import type { Extensions } from '@tiptap/core';
import { TableKit } from '@tiptap/extension-table';
import { EditorContent, useEditor } from '@tiptap/react';
import { StarterKit } from '@tiptap/starter-kit';
import { type DOMProps, IS_DOM, useDOMImperativeHandle } from 'expo/dom';
import { type ReactElement, type Ref, useMemo } from 'react';

import type { Palette } from '@domain/common/palette';
import { NEWS_BODY_CLASS } from '@domain/news/body-style';

import { cleanPastedHtml } from './clean-pasted-html';
import { buildEditorCss, buildWebViewCss } from './editor-css';
import { EditorToolbar } from './editor-toolbar';
import type { EditorLabels, LinkAddressParser, RichTextEditorHandle } from './editor-types';

/** ProseMirror reads the result of a keyboard's composition up to 20 ms after it ends. */
const COMPOSITION_DELAY_MS = 50;

/** A host name or email address as typed. Autolinking validates it before adding the scheme. */
const BARE_ADDRESS_PATTERN = /^[^\s/:#?.][^\s/:#?]*\.[a-z]{2,}([/:?#]|$)/i;

/** Only formats that the server's allow-list keeps. */
function createExtensions(linkPattern: RegExp): Extensions {
  return [
    StarterKit.configure({
      code: false,
      codeBlock: false,
      heading: { levels: [2, 3] },
      link: {
        openOnClick: false,
        defaultProtocol: 'https',
        HTMLAttributes: { target: null, rel: null },
        isAllowedUri: (url) => linkPattern.test(url) || BARE_ADDRESS_PATTERN.test(url),
      },
    }),
    TableKit,
  ];
}

export interface RichTextEditorProps {
  ref: Ref<RichTextEditorHandle>;
  dom?: DOMProps;
  initialHtml: string;
  label: string;
  labels: EditorLabels;
  palette: Palette;
  fontScale: number;
  isInvalid: boolean;
  /** The source of a case-insensitive pattern for the URLs that a link may have. */
  linkPattern: string;
  parseLinkAddress: LinkAddressParser;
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
  linkPattern,
  parseLinkAddress,
  onChange,
  onFocusChange,
  onFlush,
}: RichTextEditorProps): ReactElement {
  const editor = useEditor({
    extensions: useMemo(() => createExtensions(new RegExp(linkPattern, 'i')), [linkPattern]),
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
      <EditorToolbar editor={editor} labels={labels} parseLinkAddress={parseLinkAddress} />
      <EditorContent editor={editor} className="editor-content" />
    </div>
  );
}
