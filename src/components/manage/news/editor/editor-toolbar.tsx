import type { ChainedCommands } from '@tiptap/core';
import { useEditorState } from '@tiptap/react';
import type { LucideIcon } from 'lucide-react-native';
import Bold from 'lucide-react-native/icons/bold';
import Heading from 'lucide-react-native/icons/heading';
import Italic from 'lucide-react-native/icons/italic';
import Link from 'lucide-react-native/icons/link';
import List from 'lucide-react-native/icons/list';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import { type ComponentProps, type ReactElement, useState } from 'react';

import type { EditorLabels } from './editor-types';
import { LinkForm, type LinkFormProps } from './link-form';

interface Format {
  /** Both the Tiptap node or mark, and the key of its label. */
  name: keyof EditorLabels;
  icon: LucideIcon;
  appendCommand: (chain: ChainedCommands) => ChainedCommands;
}

const FORMATS: Format[] = [
  { name: 'bold', icon: Bold, appendCommand: (chain) => chain.toggleBold() },
  { name: 'italic', icon: Italic, appendCommand: (chain) => chain.toggleItalic() },
  { name: 'heading', icon: Heading, appendCommand: (chain) => chain.toggleHeading({ level: 2 }) },
  { name: 'bulletList', icon: List, appendCommand: (chain) => chain.toggleBulletList() },
  { name: 'orderedList', icon: ListOrdered, appendCommand: (chain) => chain.toggleOrderedList() },
];

function ToolbarButton({
  icon: Glyph,
  label,
  ...buttonProps
}: ComponentProps<'button'> & { icon: LucideIcon; label: string }): ReactElement {
  return (
    <button
      type="button"
      title={label}
      aria-label={label}
      // Keeps the selection, and a phone's keyboard, in the text.
      onMouseDown={(event) => event.preventDefault()}
      {...buttonProps}
    >
      <Glyph aria-hidden color="currentColor" size={20} />
    </button>
  );
}

export function EditorToolbar({ editor, labels, parseLinkAddress }: Omit<LinkFormProps, 'onClose'>): ReactElement {
  const [isLinkFormOpen, setIsLinkFormOpen] = useState(false);
  const activeNames = useEditorState({
    editor,
    selector: () => FORMATS.map(({ name }) => name).filter((name) => editor.isActive(name)),
  });

  function toggleFormat(format: Format): void {
    editor.view.focus();
    format.appendCommand(editor.chain()).run();
  }

  function closeLinkForm(): void {
    setIsLinkFormOpen(false);
    editor.view.focus();
  }

  return (
    <>
      <div role="group" aria-label={labels.toolbar} className="editor-toolbar">
        {FORMATS.map((format) => (
          <ToolbarButton
            key={format.name}
            icon={format.icon}
            label={labels[format.name]}
            aria-pressed={activeNames.includes(format.name)}
            onClick={() => toggleFormat(format)}
          />
        ))}
        <ToolbarButton
          icon={Link}
          label={labels.link}
          aria-expanded={isLinkFormOpen}
          onClick={isLinkFormOpen ? closeLinkForm : () => setIsLinkFormOpen(true)}
        />
      </div>
      {isLinkFormOpen ? (
        <LinkForm editor={editor} labels={labels} parseLinkAddress={parseLinkAddress} onClose={closeLinkForm} />
      ) : null}
    </>
  );
}
