import { CLASS_LEVEL_LABELS, type DanceClass } from '@eightcount/contracts/classes';
import { formatPrice } from '@eightcount/domain/money';
import type { ReactNode } from 'react';
import { Column, Row } from '../ui/Stack';
import { SecondaryText, Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { Cover } from './Cover';

/** `children` are a third line. */
export function ClassRow({
  danceClass,
  onPress,
  children,
}: {
  danceClass: DanceClass;
  onPress: () => void;
  children?: ReactNode;
}): ReactNode {
  return (
    <Touchable onPress={onPress}>
      <Row gap={12}>
        <Cover styleId={danceClass.styleId} coverUrl={danceClass.coverUrl} size={64} />
        <Column flex={1} gap={2}>
          <Text variant="bodyStrong" numberOfLines={1}>
            {danceClass.title}
          </Text>
          <SecondaryText>
            {CLASS_LEVEL_LABELS[danceClass.level]} · {danceClass.durationMin} min
          </SecondaryText>
          {children}
        </Column>
        <Text variant="bodyStrong">{formatPrice(danceClass.priceMinor, danceClass.currency)}</Text>
      </Row>
    </Touchable>
  );
}
