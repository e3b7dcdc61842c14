import { useIsMutating } from '@tanstack/react-query';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, type ReactNode, useCallback, useRef } from 'react';
import { type FieldValues, FormProvider, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Screen, type ScreenScrollView } from '@/components/common/screen';
import { Button, type ButtonProps } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useIsWideScreen } from '@/hooks/use-is-wide-screen';
import { useVoiceOverAnnouncement } from '@/hooks/use-voice-over-announcement';
import { TONE_CLASSES } from '@/lib/theme/tones';
import { useIsOnline } from '@/stores/connectivity';
import type { Tone } from '@domain/common/palette';

import { ActionButton } from '../common/action-button';
import { describeError } from '../common/describe-error';
import { useAsyncAction } from '../common/use-async-action';
import { ScrollToViewContext } from './focus-target';
import { UPLOAD_MUTATION_KEY } from './image-field';
import { getSubmitShortcutProps, HAS_SUBMIT_SHORTCUT } from './submit-shortcut';
import type { GuardedForm } from './use-guarded-form';

export interface FormAction extends Pick<ButtonProps, 'label' | 'icon' | 'variant' | 'isDisabled'> {
  onPress: () => Promise<unknown>;
}

export interface FormStatus {
  message: string;
  tone: Tone;
}

interface FormScreenProps<Values extends FieldValues, Input> {
  editor: GuardedForm<Values, Input>;
  title: string;
  primaryAction: FormAction;
  /** Beside the primary action on a wide screen, and after the fields on a phone. */
  secondaryActions?: FormAction[];
  /** Shows Delete. Resolve with true once deleted, as `confirmAndDeleteItem` does. */
  onDelete?: () => Promise<boolean>;
  /** Replaces the line above the buttons. */
  status?: FormStatus;
  children: ReactNode;
}

function StatusLine({ message, tone }: FormStatus): ReactElement {
  useVoiceOverAnnouncement(message);
  return (
    <View role="alert" aria-live="polite" className="flex-row items-center gap-2 pb-3">
      <Icon as={CircleAlert} color={`${tone}-ink`} />
      <Text variant="caption" className={`flex-1 ${TONE_CLASSES[tone].ink}`}>
        {message}
      </Text>
    </View>
  );
}

/** The manager area's form: cards of fields above a fixed action bar that says why a save cannot proceed. */
export function FormScreen<Values extends FieldValues, Input>({
  editor,
  title,
  primaryAction,
  secondaryActions = [],
  onDelete,
  status,
  children,
}: FormScreenProps<Values, Input>): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const isWideScreen = useIsWideScreen();
  const isUploading = useIsMutating({ mutationKey: UPLOAD_MUTATION_KEY }) > 0;
  const { errors } = useFormState({ control: editor.form.control });

  const { isLoading, onPress: runPrimaryAction } = useAsyncAction(primaryAction.onPress);
  const isDisabled = primaryAction.isDisabled || isUploading || !isOnline;
  const shortcutProps = getSubmitShortcutProps(() => {
    if (!isDisabled && !isLoading) runPrimaryAction();
  });

  const scrollRef = useRef<ScreenScrollView>(null);
  const fieldsRef = useRef<View>(null);
  const scrollToView = useCallback((view: View | null, clearance = 0): void => {
    if (!view || !fieldsRef.current) return;
    view.measureLayout(fieldsRef.current, (_left, top) =>
      scrollRef.current?.scrollTo({ y: Math.max(top - clearance, 0) })
    );
  }, []);

  function getDefaultStatus(): FormStatus | undefined {
    if (!isOnline) return { tone: 'warning', message: t('manage.form.offline') };
    if (isUploading) return { tone: 'info', message: t('manage.form.uploading') };
    if (Object.keys(errors).length > 0) return { tone: 'urgent', message: t('manage.form.invalid') };
    return editor.submitError ? { tone: 'urgent', message: describeError(editor.submitError) } : undefined;
  }

  async function deleteAndExit(): Promise<void> {
    if (await onDelete?.()) editor.exitForm();
  }

  const displayedStatus = status ?? getDefaultStatus();
  const secondaryButtons = secondaryActions.map((action) => (
    <ActionButton key={action.label} variant="secondary" {...action} isDisabled={action.isDisabled || isUploading} />
  ));
  const footer = (
    <>
      {displayedStatus ? <StatusLine {...displayedStatus} /> : null}
      <View className="flex-row flex-wrap gap-3">
        <Button
          {...primaryAction}
          isDisabled={isDisabled}
          isLoading={isLoading}
          onPress={runPrimaryAction}
          className={isWideScreen ? 'min-w-40' : 'grow'}
        />
        {isWideScreen ? secondaryButtons : null}
        {isWideScreen && HAS_SUBMIT_SHORTCUT ? (
          <Text variant="secondary" className="ml-auto self-center">
            {t('manage.form.shortcut', { action: primaryAction.label })}
          </Text>
        ) : null}
      </View>
    </>
  );

  return (
    <FormProvider {...editor.form}>
      <Screen title={title} backHref={editor.exitHref} footer={footer} scrollRef={scrollRef}>
        <View ref={fieldsRef} collapsable={false} className="gap-4" {...shortcutProps}>
          <ScrollToViewContext value={scrollToView}>{children}</ScrollToViewContext>
          {isWideScreen ? null : secondaryButtons}
          {onDelete ? (
            <ActionButton
              variant="dangerGhost"
              icon={Trash}
              label={t('manage.deletion.action')}
              onPress={deleteAndExit}
              className={isWideScreen ? 'self-start' : ''}
            />
          ) : null}
        </View>
      </Screen>
    </FormProvider>
  );
}
