import { useLocalSearchParams } from 'expo-router';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import QrCode from 'lucide-react-native/icons/qr-code';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getFailureKind, hasErrorCode } from '@/api/common/api-error';
import { useCommunityLookup } from '@/hooks/use-community-lookup';
import { getFollows } from '@/stores/follows/store';
import { COMMUNITY_NOT_FOUND } from '@domain/common/api-error';
import { parseSlug } from '@domain/communities/join-code';

import { EmptyState } from '../common/empty-state';
import { ErrorState } from '../common/error-state';
import { Screen } from '../common/screen';
import { SkeletonList } from '../common/skeleton-list';
import { CommunityPreview } from './community-preview';
import { SearchButton } from './join-buttons';

function CommunityLookup({ slug }: { slug: string }): ReactElement {
  const { t } = useTranslation();
  const { community, error, isLoading, retryLookup } = useCommunityLookup(slug);
  // Read once, so that Follow does not turn into Open while the screen closes.
  const [savedFollow] = useState(() =>
    getFollows().find((follow) => follow.community.slug === slug && !follow.isDeleted)
  );

  if (hasErrorCode(error, COMMUNITY_NOT_FOUND)) {
    return (
      <EmptyState
        icon={MapPinOff}
        title={t('common.communityUnavailable')}
        message={t('join.preview.unavailableMessage')}
      >
        <SearchButton />
      </EmptyState>
    );
  }

  const knownCommunity = community ?? savedFollow?.community;
  if (knownCommunity) return <CommunityPreview community={knownCommunity} isFollowed={savedFollow !== undefined} />;
  if (!error) return <SkeletonList />;

  const failure = getFailureKind(error);
  return (
    <ErrorState
      failure={failure}
      message={failure === 'offline' ? t('join.preview.offlineMessage') : undefined}
      isRetrying={isLoading}
      onRetry={retryLookup}
    />
  );
}

export function JoinScreen(): ReactElement {
  const { t } = useTranslation();
  const slug = parseSlug(useLocalSearchParams<{ slug: string }>().slug);
  return (
    <Screen title={t('join.preview.title')} backHref="/" width="narrow">
      {slug ? (
        <CommunityLookup key={slug} slug={slug} />
      ) : (
        <EmptyState icon={QrCode} title={t('join.invalidCode')} message={t('join.preview.invalidMessage')}>
          <SearchButton />
        </EmptyState>
      )}
    </Screen>
  );
}
