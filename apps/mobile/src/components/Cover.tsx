import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { usePorts } from '../ports/Ports';
import { FadeInImage } from '../ui/FadeInImage';
import { RADII } from '../ui/theme/metrics';
import { getStyleCover } from './styleCovers';

interface CoverProps {
  styleId: string;
  coverUrl?: string | null;
  /** The side of a square thumbnail. Without it, `style` sets the size. */
  size?: number;
  style?: StyleProp<ViewStyle>;
}

/** A class's photo, or else the illustration of its style. */
export function Cover({ styleId, coverUrl, size, style }: CoverProps): ReactNode {
  const { serverUrl } = usePorts().network;
  const source = coverUrl
    ? { uri: `${serverUrl}${coverUrl}?size=${size ? 'list' : 'page'}` }
    : getStyleCover(styleId);
  return (
    <FadeInImage
      source={source}
      style={[{ width: size, height: size, borderRadius: size ? RADII.medium : RADII.large }, style]}
    />
  );
}

/** The artwork of an `EmptyState`. */
export function CoverArtwork({ styleId }: { styleId: string }): ReactNode {
  return <Cover styleId={styleId} style={{ width: 216, height: 144 }} />;
}
