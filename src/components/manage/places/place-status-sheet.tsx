import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { updatePlaceStatus } from '@/api/manage/content';
import { PLACE_STATUS_APPEARANCE } from '@/components/places/place-appearance';
import { PlaceStatusSummary } from '@/components/places/place-status';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { FormField } from '@/components/ui/form-field';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { TONE_CLASSES } from '@/lib/theme/tones';
import { refreshAfterWrite } from '@/stores/manage/query-client';
import { showToast } from '@/stores/toast';
import { PLACE_LIMITS, placeStatusInputSchema } from '@domain/places/input';
import { type Place, PLACE_STATUSES, type PlaceStatus } from '@domain/places/schema';

import { ActionButton } from '../common/action-button';
import { ConnectionNotice } from '../common/connection-notice';
import { useDiscardGuard } from '../form/use-discard-guard';

/** Pressing a status saves it at once, with the note. */
export function PlaceStatusSheet({ place, onClose }: { place: Place; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  // Starts empty, so that "hot food" is not carried over to a place that has closed.
  const [note, setNote] = useState('');
  const parsedNote = placeStatusInputSchema.shape.statusNote.safeParse(note);
  const previousNote = place.statusNote;
  const hasUnsavedNote = note.trim() !== '' && note !== previousNote;
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  useDiscardGuard(hasUnsavedNote ? 'unsaved' : undefined);

  function requestClose(): void {
    if (hasUnsavedNote) setIsConfirmingDiscard(true);
    else onClose();
  }

  async function saveStatus(status: PlaceStatus | null): Promise<void> {
    await updatePlaceStatus(place, { status, statusNote: parsedNote.data ?? null });
    void refreshAfterWrite(place.communityId);
    onClose();
    showToast(
      status
        ? t('manageContent.places.status.saved', { status: t(`labels.placeStatus.${status}`) })
        : t('manageContent.places.status.cleared')
    );
  }

  // The dialog replaces the sheet, because iOS presents one modal at a time.
  if (isConfirmingDiscard) {
    return (
      <ConfirmDialog
        isOpen
        isDestructive
        {...t('manage.form.exitWarnings.unsaved', { returnObjects: true })}
        onConfirm={onClose}
        onCancel={() => setIsConfirmingDiscard(false)}
      />
    );
  }

  return (
    <Sheet isOpen title={t('manageContent.places.status.action')} onClose={requestClose}>
      <ConnectionNotice />
      <Card className="gap-1">
        <Text variant="cardTitle">{place.name}</Text>
        <PlaceStatusSummary place={place} />
        {previousNote ? (
          <Button
            variant="tinted"
            label={t('manageContent.places.status.reuseNote')}
            onPress={() => setNote(previousNote)}
            className="mt-1 self-start"
          />
        ) : null}
      </Card>
      <TextField
        isOptional
        label={t('manageContent.places.status.note')}
        hint={t('manageContent.places.status.noteHint')}
        characterLimit={PLACE_LIMITS.statusNote}
        error={parsedNote.error?.issues[0]?.message}
        value={note}
        onChangeText={setNote}
      />
      <FormField label={t('manageContent.places.status.choose')}>
        <View className="flex-row flex-wrap gap-2">
          {PLACE_STATUSES.map((status) => (
            <ActionButton
              key={status}
              variant="secondary"
              icon={PLACE_STATUS_APPEARANCE[status].icon}
              label={t(`labels.placeStatus.${status}`)}
              isDisabled={!parsedNote.success}
              onPress={() => saveStatus(status)}
              className={`min-h-16 grow basis-[9.5rem] px-2 ${TONE_CLASSES[PLACE_STATUS_APPEARANCE[status].tone].tint}`}
            />
          ))}
        </View>
      </FormField>
      {place.status ? (
        <ActionButton variant="ghost" label={t('manageContent.places.status.clear')} onPress={() => saveStatus(null)} />
      ) : null}
    </Sheet>
  );
}
