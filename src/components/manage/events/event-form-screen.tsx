import CalendarX from 'lucide-react-native/icons/calendar-x';
import Repeat from 'lucide-react-native/icons/repeat';
import { type ReactElement, useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/notice';
import { readServerClock } from '@/services/server-clock';
import { createLocalEventSchema, toLocalEventValues } from '@domain/events/form-values';
import { EVENT_LIMITS } from '@domain/events/input';
import { type CommunityEvent, EVENT_CATEGORIES } from '@domain/events/schema';

import { ControlledChipsField, ControlledTextField } from '../form/fields';
import { FormCard } from '../form/form-card';
import { FormScreen } from '../form/form-screen';
import { ItemLoader } from '../form/item-loader';
import { type FormActions, useDraftActions } from '../form/use-draft-actions';
import { useItemEditor } from '../form/use-item-editor';
import { useManagedCommunity } from '../shell/managed-community';
import { PlaceField } from './place-field';
import { confirmAndDeleteEvent, requestCancellationParams, requestUpdateParams } from './series-scope';
import { WhenCard } from './when-card';

function EventForm({ item }: { item: CommunityEvent | undefined }): ReactElement {
  const { t } = useTranslation();
  const { timeZone } = useManagedCommunity().community;
  const editor = useItemEditor({
    kind: 'events',
    item,
    schema: useMemo(() => createLocalEventSchema(timeZone), [timeZone]),
    buildFormValues: (event) => toLocalEventValues(event, timeZone, readServerClock().nowMs),
  });
  const { control } = editor.form;
  const status = useWatch({ control, name: 'status' }) ?? 'draft';

  function saveWithStatus(newStatus: CommunityEvent['status'], successMessage?: string): Promise<void> {
    const isCancellation = newStatus === 'cancelled' && status !== 'cancelled';
    const requestParams = isCancellation ? requestCancellationParams : requestUpdateParams;
    return editor.saveItem({
      overrides: { status: newStatus },
      resolveParams: item && (() => requestParams(item)),
      successMessage,
    });
  }

  const draftActions = useDraftActions(saveWithStatus);
  const cancelAction = {
    label: t('manageContent.events.cancel'),
    onPress: () => saveWithStatus('cancelled', t('manageContent.events.cancelled')),
  };
  const reinstateAction = {
    label: t('manageContent.events.reinstate'),
    onPress: () => saveWithStatus('published', t('manageContent.events.reinstated')),
  };
  const publishedActions: FormActions = {
    primaryAction: { label: t('manage.form.save'), onPress: () => saveWithStatus(status) },
    secondaryActions: [status === 'cancelled' ? reinstateAction : cancelAction],
  };

  return (
    <FormScreen
      editor={editor}
      title={t(item ? 'manageContent.events.editTitle' : 'manageContent.events.newTitle')}
      {...(status === 'draft' ? draftActions : publishedActions)}
      onDelete={item && (() => confirmAndDeleteEvent(item))}
    >
      {status === 'cancelled' ? (
        <Notice tone="urgent" icon={CalendarX} message={t('manageContent.events.cancelledNotice')} />
      ) : null}
      {item?.seriesId ? <Notice tone="info" icon={Repeat} message={t('manageContent.events.series.notice')} /> : null}
      <FormCard>
        <ControlledTextField
          control={control}
          name="title"
          label={t('manageContent.events.title')}
          characterLimit={EVENT_LIMITS.title}
        />
        <ControlledChipsField
          control={control}
          name="category"
          label={t('manageContent.events.category')}
          options={EVENT_CATEGORIES.map((value) => ({ value, label: t(`labels.eventCategory.${value}`) }))}
        />
      </FormCard>
      <WhenCard canRepeat={!item} />
      <FormCard title={t('manageContent.events.where')}>
        <PlaceField />
        <ControlledTextField
          isOptional
          control={control}
          name="locationText"
          label={t('manageContent.events.location')}
          hint={t('manageContent.events.locationHint')}
          characterLimit={EVENT_LIMITS.locationText}
        />
      </FormCard>
      <FormCard title={t('manageContent.events.details')}>
        <ControlledTextField
          isOptional
          multiline
          control={control}
          name="description"
          label={t('manageContent.events.description')}
          characterLimit={EVENT_LIMITS.description}
        />
        <ControlledTextField
          isOptional
          control={control}
          name="organiser"
          label={t('manageContent.events.organiser')}
          characterLimit={EVENT_LIMITS.organiser}
        />
      </FormCard>
    </FormScreen>
  );
}

export function EventFormScreen(): ReactElement {
  return <ItemLoader kind="events">{(item) => <EventForm item={item} />}</ItemLoader>;
}
