import { Image, type ImageContentFit } from 'expo-image';
import ImageIcon from 'lucide-react-native/icons/image';
import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { resolvePictureUri } from '@/services/picture-cache';

import { Icon } from '../ui/icon';

const DEFAULT_ASPECT_RATIO = 16 / 9;
/** An A4 poster fits; a taller picture is cropped. */
const MIN_ASPECT_RATIO = 2 / 3;

interface ContentPictureProps {
  communityId: string;
  /** A `/media` path from the server. */
  path: string;
  /** Omit it for a decorative picture. */
  description?: string | null;
  contentFit?: ImageContentFit;
  /** Takes the height from the picture's own proportions, so `className` gives only a width. */
  hasIntrinsicRatio?: boolean;
  /** Must give the picture a size. */
  className: string;
}

/** A picture from our server, read from the offline copy when there is one. */
export function ContentPicture({
  communityId,
  path,
  description,
  contentFit = 'cover',
  hasIntrinsicRatio = false,
  className,
}: ContentPictureProps): ReactElement {
  const [source, setSource] = useState<{ path: string; uri: string | null }>();
  const [aspectRatio, setAspectRatio] = useState(DEFAULT_ASPECT_RATIO);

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
      style={hasIntrinsicRatio ? { aspectRatio: Math.max(aspectRatio, MIN_ASPECT_RATIO) } : undefined}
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
          onLoad={hasIntrinsicRatio ? (event) => setAspectRatio(event.source.width / event.source.height) : undefined}
          onError={() => setSource({ path, uri: null })}
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
}
