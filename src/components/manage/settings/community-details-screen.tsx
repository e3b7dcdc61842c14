import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { fetchOverview, updateCommunity } from '@/api/manage/communities';
import { COMMUNITY_LIMITS, type CommunityUpdateFormValues, communityUpdateSchema } from '@domain/communities/input';
import type { Community } from '@domain/communities/schema';

import { ControlledTextField } from '../form/fields';
import { FormCard } from '../form/form-card';
import { FormScreen } from '../form/form-screen';
import { ImageField } from '../form/image-field';
import { useEditor } from '../form/use-editor';
import { useManagedCommunity } from '../shell/managed-community';
import { buildManagePath } from '../shell/sections';
import { CommunityLocationCard } from './community-location-card';

function buildCommunityValues({
  name,
  area,
  centreLat,
  centreLng,
  nation,
  timeZone,
  logoUrl,
}: Community): CommunityUpdateFormValues {
  return { name, area, centreLat, centreLng, nation, timeZone, logoUrl };
}

export function CommunityDetailsScreen(): ReactElement {
  const { t } = useTranslation();
  const { community } = useManagedCommunity();
  const editor = useEditor({
    schema: communityUpdateSchema,
    item: community,
    buildFormValues: (item = community) => buildCommunityValues(item),
    exitHref: buildManagePath(community.id, 'settings'),
    writeItem: (input) => updateCommunity(community.id, input).then(() => true),
    fetchLatestItem: async () => (await fetchOverview(community.id)).community,
  });
  const { control } = editor.form;

  return (
    <FormScreen
      editor={editor}
      title={t('manage.details.title')}
      primaryAction={{ label: t('manage.form.save'), onPress: editor.saveItem }}
    >
      <FormCard>
        <ControlledTextField
          control={control}
          name="name"
          label={t('manage.details.name')}
          characterLimit={COMMUNITY_LIMITS.name}
        />
        <ImageField
          control={control}
          name="logoUrl"
          purpose="logo"
          label={t('manage.details.logo')}
          hint={t('manage.details.logoHint')}
        />
      </FormCard>
      <CommunityLocationCard />
    </FormScreen>
  );
}
