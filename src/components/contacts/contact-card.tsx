import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { openLink } from '@/stores/device-actions';
import type { Contact } from '@domain/contacts/schema';

import { PhoneLinkedText } from '../common/phone-linked-text';
import { Box } from '../ui/box';
import { Button } from '../ui/button';
import { Card } from '../ui/card';
import { Globe } from '../ui/item-icons';
import { Heading } from '../ui/text';
import { CallButton } from './call-button';

export const ContactCard = memo(function ContactCard({ contact }: { contact: Contact }): ReactElement {
  const { t } = useTranslation();
  const { name, description, phone, web } = contact;
  return (
    <Card className="flex-row flex-wrap items-center gap-3">
      <Box className="shrink grow basis-[20rem] gap-1">
        <Heading level={3} variant="cardTitle">
          {name}
        </Heading>
        {description ? <PhoneLinkedText>{description}</PhoneLinkedText> : null}
      </Box>
      {phone || web ? (
        <Box className="shrink flex-row flex-wrap gap-2">
          {phone ? <CallButton name={name} phone={phone} /> : null}
          {web ? (
            <Button
              icon={Globe}
              variant="tinted"
              label={t('contacts.website')}
              accessibilityLabel={t('contacts.websiteOf', { name })}
              onPress={() => openLink(web)}
            />
          ) : null}
        </Box>
      ) : null}
    </Card>
  );
});
