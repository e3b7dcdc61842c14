import { randomUUID } from 'expo-crypto';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { createCommunity, updateCommunity } from '@/api/manage/communities';
import { refreshAfterWrite } from '@/stores/manage/query-client';
import { showToast } from '@/stores/toast';
import {
  COMMUNITY_LIMITS,
  type CommunityCreateFormValues,
  type CommunityCreateInput,
  communityCreateSchema,
} from '@domain/communities/input';
import { DEFAULT_NATION, DEFAULT_TIME_ZONE } from '@domain/communities/schema';
import { suggestSlug } from '@domain/communities/suggest-slug';

import { EMAIL_INPUT_PROPS } from '../accounts/credential-form';
import { describeInvitationLink, LinkSheet, type OneTimeLink } from '../common/link-sheet';
import { ControlledTextField } from '../form/fields';
import { FormCard } from '../form/form-card';
import { FormScreen } from '../form/form-screen';
import { useGuardedForm } from '../form/use-guarded-form';
import { CommunityLocationCard } from '../settings/community-location-card';

const DETAIL_FIELDS = ['name', 'area', 'centreLat', 'centreLng', 'nation', 'timeZone'] as const;

const EMPTY_VALUES: CommunityCreateFormValues = {
  name: '',
  slug: '',
  area: '',
  centreLat: NaN,
  centreLng: NaN,
  nation: DEFAULT_NATION,
  timeZone: DEFAULT_TIME_ZONE,
  adminEmail: '',
};

export function NewCommunityScreen(): ReactElement {
  const { t } = useTranslation();
  const editor = useGuardedForm(communityCreateSchema, EMPTY_VALUES, '/manage/operator/communities');
  const {
    control,
    setValue,
    formState: { isSubmitted },
  } = editor.form;
  const [id] = useState(() => randomUUID());
  const [isSlugCustom, setIsSlugCustom] = useState(false);
  const [link, setLink] = useState<OneTimeLink>();

  function updateSuggestedSlug(name: string): void {
    if (!isSlugCustom) setValue('slug', suggestSlug(name), { shouldValidate: isSubmitted });
  }

  async function saveCommunity(input: CommunityCreateInput): Promise<void> {
    const community = await createCommunity({ ...input, id });
    // A retry after a lost response returns the first attempt's details, without any correction made since.
    if (DETAIL_FIELDS.some((name) => community[name] !== input[name]))
      await updateCommunity(id, { ...community, ...input });
    setLink(describeInvitationLink(community.invitationUrl, input.adminEmail, input.name));
    void refreshAfterWrite(id);
  }

  function closeLinkAndExit(): void {
    setLink(undefined);
    showToast(t('manage.operator.communities.created'));
    editor.exitForm();
  }

  return (
    <FormScreen
      editor={editor}
      title={t('manage.operator.communities.newTitle')}
      primaryAction={{
        label: t('manage.operator.communities.create'),
        onPress: () => editor.submitForm(saveCommunity),
      }}
    >
      <FormCard>
        <ControlledTextField
          control={control}
          name="name"
          label={t('manage.details.name')}
          characterLimit={COMMUNITY_LIMITS.name}
          onChangeText={updateSuggestedSlug}
        />
        <ControlledTextField
          control={control}
          name="slug"
          label={t('manage.operator.communities.slug')}
          hint={t('manage.operator.communities.slugHint')}
          characterLimit={COMMUNITY_LIMITS.slug}
          autoCapitalize="none"
          autoCorrect={false}
          onChangeText={(slug) => setIsSlugCustom(slug !== '')}
        />
      </FormCard>
      <CommunityLocationCard />
      <FormCard title={t('manage.operator.communities.firstAdmin')} description={t('manage.members.inviteHint')}>
        <ControlledTextField
          control={control}
          name="adminEmail"
          label={t('manage.members.email')}
          {...EMAIL_INPUT_PROPS}
          autoComplete="off"
        />
      </FormCard>
      {link ? <LinkSheet link={link} onClose={closeLinkAndExit} /> : null}
    </FormScreen>
  );
}
