import { Image, type ImageContentFit } from 'expo-image';
import ImageIcon from 'lucide-react-native/icons/image';
import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { resolvePictureUri } from '@/services/picture-cache';

import { Icon } from '../ui/icon';

interface ContentPictureProps {
  communityId: string;
  /** A `/media` path from the server. */
  path: string;
  /** Omit it for a decorative picture. */
  description?: string | null;
  contentFit?: ImageContentFit;
  /** Must give the picture a size. */
  className: string;
}

/** A picture from our server, read from the offline copy when there is one. */
export function ContentPicture({
  communityId,
  path,
  description,
  contentFit = 'cover',
  className,
}: ContentPictureProps): ReactElement {
  const [source, setSource] = useState<{ path: string; uri: string | null }>();

  useEffect(() => {
    let isCurrent = true;
    void resolvePictureUri(communityId, path).then((uri) => {
      if (isCurrent) setSource({ path, uri });
    });
    return () => {
      isCurrent = false;
    };
  }, [communityId, path]);

  // A recycled list row still holds the previous item's source.
  const uri = source?.path === path ? source.uri : undefined;
  return (
    <View
      aria-hidden={!description}
      className={`items-center justify-center overflow-hidden bg-neutral-tint ${className}`}
    >
      {uri === null ? <Icon as={ImageIcon} color="outline" size={24} /> : null}
      {uri ? (
        <Image
          source={{ uri }}
          accessible={Boolean(description)}
          accessibilityLabel={description ?? ''}
          contentFit={contentFit}
          // The picture cache owns the disk copy, so that unfollowing removes it.
          cachePolicy="memory"
          onError={() => setSource({ path, uri: null })}
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
}
