import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { confirmAndDeleteItem } from '@/stores/manage/item-deletion';
import { PLACE_LIMITS, type PlaceFormValues, placeInputSchema } from '@domain/places/input';
import { type Place } from '@domain/places/schema';

import { ControlledChipsField, ControlledTextField } from '../form/fields';
import { FormCard } from '../form/form-card';
import { FormScreen } from '../form/form-screen';
import { ItemLoader } from '../form/item-loader';
import { useItemEditor } from '../form/use-item-editor';
import { buildPlaceCategoryOptions } from './category-options';
import { PositionCard } from './position-card';

/** A new place has no default category or position: a wrong one could misdirect someone in an emergency. */
function buildFormValues(place: Place | undefined): Partial<PlaceFormValues> {
  return {
    name: place?.name ?? '',
    category: place?.category,
    lat: place?.lat ?? NaN,
    lng: place?.lng ?? NaN,
    accessNotes: place?.accessNotes ?? '',
    openingHours: place?.openingHours ?? '',
  };
}

function PlaceForm({ item }: { item: Place | undefined }): ReactElement {
  const { t } = useTranslation();
  const editor = useItemEditor({ kind: 'places', item, schema: placeInputSchema, buildFormValues });
  const { control } = editor.form;

  return (
    <FormScreen
      editor={editor}
      title={t(item ? 'manageContent.places.editTitle' : 'manageContent.places.newTitle')}
      primaryAction={{ label: t('manage.form.save'), onPress: editor.saveItem }}
      onDelete={item && (() => confirmAndDeleteItem('places', item, item.name))}
    >
      <FormCard>
        <ControlledTextField
          control={control}
          name="name"
          label={t('manageContent.places.name')}
          characterLimit={PLACE_LIMITS.name}
        />
        <ControlledChipsField
          control={control}
          name="category"
          label={t('manageContent.places.category')}
          options={buildPlaceCategoryOptions()}
        />
      </FormCard>
      <PositionCard placeId={item?.id} />
      <FormCard title={t('manageContent.places.details')}>
        <ControlledTextField
          isOptional
          multiline
          control={control}
          name="accessNotes"
          label={t('manageContent.places.accessNotes')}
          hint={t('manageContent.places.accessNotesHint')}
          characterLimit={PLACE_LIMITS.accessNotes}
        />
        <ControlledTextField
          isOptional
          multiline
          control={control}
          name="openingHours"
          label={t('manageContent.places.openingHours')}
          hint={t('manageContent.places.openingHoursHint')}
          characterLimit={PLACE_LIMITS.openingHours}
          className="min-h-16"
        />
      </FormCard>
    </FormScreen>
  );
}

export function PlaceFormScreen(): ReactElement {
  return <ItemLoader kind="places">{(item) => <PlaceForm item={item} />}</ItemLoader>;
}
