import { Image } from 'expo-image';
import { useMemo } from 'react';
import { buildFileSource } from '../../api/client/httpClient';

/** Shows a record's `photoUrl`. `size` is 'full' or 'thumbnail'. */
export default function Photo({ photoUrl, size = 'full', ...props }) {
  const source = useMemo(
    () => buildFileSource(photoUrl, { size }),
    [photoUrl, size],
  );
  return (
    <Image
      source={source}
      recyclingKey={photoUrl}
      contentFit="cover"
      {...props}
    />
  );
}
