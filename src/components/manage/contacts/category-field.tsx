import { type ReactElement, useMemo } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ChipGroup } from '@/components/ui/chip-group';
import { addStarterCategories, suggestCategories } from '@domain/contacts/category-suggestions';
import { groupContacts } from '@domain/contacts/directory';
import { CONTACT_LIMITS, type ContactFormValues } from '@domain/contacts/input';

import { usePublishedItems } from '../common/use-published-items';
import { ControlledTextField } from '../form/fields';

/** Free text, with the categories in use as suggestions. Starter categories follow while few are in use. */
export function CategoryField(): ReactElement {
  const { t } = useTranslation();
  const { control, setValue } = useFormContext<ContactFormValues, unknown, unknown>();
  const typedText = useWatch({ control, name: 'category' });
  const contacts = usePublishedItems('contacts').data;
  const usedCategories = useMemo(() => groupContacts(contacts ?? []).map(({ category }) => category), [contacts]);
  const starterCategories = contacts ? t('manageContent.contacts.starterCategories', { returnObjects: true }) : [];
  const categories = addStarterCategories(usedCategories, starterCategories);
  const suggestions = suggestCategories(categories, typedText);

  return (
    <View className="gap-1">
      <ControlledTextField
        control={control}
        name="category"
        label={t('manageContent.contacts.category')}
        hint={t('manageContent.contacts.categoryHint')}
        characterLimit={CONTACT_LIMITS.category}
        autoComplete="off"
      />
      {suggestions.length > 0 ? (
        <ChipGroup
          layout="wrap"
          label={t('manageContent.contacts.suggestions')}
          options={suggestions.map((value) => ({ value, label: value }))}
          value={typedText}
          onChange={(category) => setValue('category', category, { shouldDirty: true, shouldValidate: true })}
        />
      ) : null}
    </View>
  );
}
