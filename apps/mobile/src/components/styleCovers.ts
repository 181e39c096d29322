import type { ImageSourcePropType } from 'react-native';
import afrobeats from '../../assets/covers/afrobeats.webp';
import bachata from '../../assets/covers/bachata.webp';
import ballet from '../../assets/covers/ballet.webp';
import bollywood from '../../assets/covers/bollywood.webp';
import breaking from '../../assets/covers/breaking.webp';
import contemporary from '../../assets/covers/contemporary.webp';
import defaultCover from '../../assets/covers/default.webp';
import flamenco from '../../assets/covers/flamenco.webp';
import hipHop from '../../assets/covers/hip-hop.webp';
import jazz from '../../assets/covers/jazz.webp';
import salsa from '../../assets/covers/salsa.webp';
import tango from '../../assets/covers/tango.webp';
import tap from '../../assets/covers/tap.webp';

const COVER_BY_STYLE_ID = new Map(
  Object.entries({
    afrobeats,
    bachata,
    ballet,
    bollywood,
    breaking,
    contemporary,
    flamenco,
    'hip-hop': hipHop,
    jazz,
    salsa,
    tango,
    tap,
  }),
);

export function getStyleCover(styleId: string): ImageSourcePropType {
  return COVER_BY_STYLE_ID.get(styleId) ?? defaultCover;
}
