import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Community } from '@domain/communities/schema';

import { Text } from '../ui/text';
import { ContentPicture } from './content-picture';

const SIZES = {
  small: { className: 'h-10 w-10 rounded-lg', fontSize: 18 },
  medium: { className: 'h-12 w-12 rounded-xl', fontSize: 22 },
  large: { className: 'h-20 w-20 rounded-2xl', fontSize: 36 },
};

interface CommunityBadgeProps {
  community: Pick<Community, 'id' | 'name' | 'logoUrl'>;
  size?: keyof typeof SIZES;
}

/** The community's logo, or its initial where it has none. */
export function CommunityBadge({ community, size = 'medium' }: CommunityBadgeProps): ReactElement {
  const { className, fontSize } = SIZES[size];
  if (community.logoUrl) {
    return (
      <ContentPicture communityId={community.id} path={community.logoUrl} contentFit="contain" className={className} />
    );
  }

  const [initial] = community.name.toUpperCase();
  return (
    <View aria-hidden className={`items-center justify-center bg-brass ${className}`}>
      <Text
        variant="label"
        allowFontScaling={false}
        className="text-scrim"
        style={{ fontSize, lineHeight: fontSize * 1.25 }}
      >
        {initial}
      </Text>
    </View>
  );
}
