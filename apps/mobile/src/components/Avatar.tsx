import type { PublicUser } from '@eightcount/contracts/users';
import { getInitials } from '@eightcount/domain/names';
import type { ReactNode } from 'react';
import { usePorts } from '../ports/Ports';
import { FadeInImage } from '../ui/FadeInImage';
import { Column } from '../ui/Stack';
import { Text } from '../ui/Text';
import { useColors } from '../ui/theme/useColors';

export function Avatar({
  user,
  size,
}: {
  user: Pick<PublicUser, 'displayName' | 'photoUrl'>;
  size: number;
}): ReactNode {
  const colors = useColors();
  const { serverUrl } = usePorts().network;
  const circle = { width: size, height: size, borderRadius: size / 2 };
  if (user.photoUrl)
    return <FadeInImage source={{ uri: `${serverUrl}${user.photoUrl}?size=list` }} style={circle} />;

  return (
    <Column
      aria-hidden
      align="center"
      justify="center"
      style={[circle, { backgroundColor: colors.primaryContainer }]}
    >
      <Text
        variant="label"
        color="onPrimaryContainer"
        allowFontScaling={false}
        style={{ fontSize: size * 0.4, lineHeight: size * 0.6 }}
      >
        {getInitials(user.displayName)}
      </Text>
    </Column>
  );
}
