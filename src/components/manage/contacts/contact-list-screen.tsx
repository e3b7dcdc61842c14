import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';

import { MetaLine } from '@/components/common/meta-line';
import { IconTile } from '@/components/ui/icon-tile';

import { ImportButton } from '../list/import-button';
import { ContentRow } from '../list/item-row';
import { OrderedListScreen } from '../list/ordered-list-screen';
import { SECTIONS } from '../shell/sections';

export function ContactListScreen(): ReactElement {
  return (
    <OrderedListScreen
      kind="contacts"
      actions={<ImportButton kind="contacts" />}
      getRowText={({ name, category }) => ({ name, detail: category })}
      renderItem={(contact) => (
        <ContentRow
          kind="contacts"
          item={contact}
          title={contact.name}
          subtitle={contact.category}
          leading={<IconTile icon={SECTIONS.contacts.icon} tone={SECTIONS.contacts.tone} />}
        >
          {contact.phone ? <MetaLine icon={Phone} text={contact.phone} /> : null}
        </ContentRow>
      )}
    />
  );
}
