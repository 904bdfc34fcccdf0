import { Image, type ImageProps } from 'expo-image';
import { useMemo, type ReactElement } from 'react';
import { apiAddress, authorization } from '@/services/http';
import { colors } from '@/theme';

interface ApiImageProps extends Pick<ImageProps, 'style' | 'contentFit'> {
  /** From the API's root, such as `/photos/12`. */
  path: string;
  label: string;
}

export function ApiImage({ path, label, style, contentFit }: ApiImageProps): ReactElement {
  const source = useMemo(() => ({ uri: apiAddress() + path, headers: authorization() }), [path]);
  return (
    <Image
      source={source}
      recyclingKey={path}
      accessibilityLabel={label}
      contentFit={contentFit}
      style={[{ backgroundColor: colors.inset }, style]}
    />
  );
}
