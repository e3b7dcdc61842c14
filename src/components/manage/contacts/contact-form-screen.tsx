import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { confirmAndDeleteItem } from '@/stores/manage/item-deletion';
import { CONTACT_LIMITS, type ContactFormValues, contactInputSchema } from '@domain/contacts/input';
import type { Contact } from '@domain/contacts/schema';

import { ControlledTextField } from '../form/fields';
import { FormCard } from '../form/form-card';
import { FormScreen } from '../form/form-screen';
import { ItemLoader } from '../form/item-loader';
import { useItemEditor } from '../form/use-item-editor';
import { CategoryField } from './category-field';

function buildFormValues(contact: Contact | undefined): ContactFormValues {
  return {
    name: contact?.name ?? '',
    category: contact?.category ?? '',
    description: contact?.description ?? '',
    phone: contact?.phone ?? '',
    web: contact?.web ?? '',
  };
}

function ContactForm({ item }: { item: Contact | undefined }): ReactElement {
  const { t } = useTranslation();
  const editor = useItemEditor({ kind: 'contacts', item, schema: contactInputSchema, buildFormValues });
  const { control } = editor.form;
  return (
    <FormScreen
      editor={editor}
      title={t(item ? 'manageContent.contacts.editTitle' : 'manageContent.contacts.newTitle')}
      primaryAction={{ label: t('manage.form.save'), onPress: editor.saveItem }}
      onDelete={item && (() => confirmAndDeleteItem('contacts', item, item.name))}
    >
      <FormCard>
        <ControlledTextField
          control={control}
          name="name"
          label={t('manageContent.contacts.name')}
          characterLimit={CONTACT_LIMITS.name}
          autoComplete="off"
        />
        <CategoryField />
        <ControlledTextField
          isOptional
          multiline
          control={control}
          name="description"
          label={t('manageContent.contacts.description')}
          characterLimit={CONTACT_LIMITS.description}
        />
      </FormCard>
      <FormCard title={t('manageContent.contacts.details')} description={t('manageContent.contacts.detailsHint')}>
        <ControlledTextField
          isOptional
          control={control}
          name="phone"
          label={t('manageContent.contacts.phone')}
          inputMode="tel"
          autoComplete="off"
        />
        <ControlledTextField
          isOptional
          control={control}
          name="web"
          label={t('manageContent.contacts.web')}
          inputMode="url"
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
        />
      </FormCard>
    </FormScreen>
  );
}

export function ContactFormScreen(): ReactElement {
  return <ItemLoader kind="contacts">{(item) => <ContactForm item={item} />}</ItemLoader>;
}
