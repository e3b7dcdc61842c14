import type { Editor } from '@tiptap/core';
import { type ReactElement, type SyntheticEvent, useState } from 'react';

import type { EditorLabels, LinkAddressParser } from './editor-types';

export interface LinkFormProps {
  editor: Editor;
  labels: EditorLabels;
  parseLinkAddress: LinkAddressParser;
  onClose: () => void;
}

/** Adds, changes or removes the link at the selection. */
export function LinkForm({ editor, labels, parseLinkAddress, onClose }: LinkFormProps): ReactElement {
  const [address, setAddress] = useState<string>(editor.getAttributes('link').href ?? '');
  const [isInvalid, setIsInvalid] = useState(false);
  const hasLink = editor.isActive('link');

  async function applyLink(event: SyntheticEvent): Promise<void> {
    event.preventDefault();
    const href = await parseLinkAddress(address);
    setIsInvalid(!href);
    if (!href) return;

    if (hasLink || !editor.state.selection.empty) {
      editor.chain().extendMarkRange('link').setLink({ href }).run();
    } else {
      const linkText = { type: 'text', text: address.trim(), marks: [{ type: 'link', attrs: { href } }] };
      editor.chain().insertContent(linkText).unsetMark('link').run();
    }
    onClose();
  }

  function removeLink(): void {
    editor.commands.unsetLink();
    onClose();
  }

  return (
    <form className="editor-link" onSubmit={applyLink} onKeyDown={({ key }) => key === 'Escape' && onClose()}>
      <label>
        <span className="editor-label">{labels.linkAddress}</span>
        <input
          autoFocus
          inputMode="url"
          autoCapitalize="none"
          autoCorrect="off"
          aria-invalid={isInvalid}
          value={address}
          onChange={(event) => setAddress(event.target.value)}
        />
      </label>
      {isInvalid ? (
        <p role="alert" className="editor-label">
          {labels.linkInvalid}
        </p>
      ) : null}
      <button type="submit">{labels.applyLink}</button>
      {hasLink ? (
        <button type="button" onClick={removeLink}>
          {labels.removeLink}
        </button>
      ) : null}
      <button type="button" onClick={onClose}>
        {labels.cancelLink}
      </button>
    </form>
  );
}
