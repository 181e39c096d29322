import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import type { Action } from './Action';
import { Icon } from './Icon';
import { Link } from './Link';
import { Column, Row } from './Stack';
import { SecondaryText, Text } from './Text';

interface InfoRowProps {
  icon: LucideIcon;
  title: string;
  detail: string;
  action?: Action;
}

export function InfoRow({ icon, title, detail, action }: InfoRowProps): ReactNode {
  return (
    <Row gap={14} align={action ? 'center' : 'flex-start'}>
      <Icon icon={icon} />
      <Column flex={1} gap={2}>
        <Text variant="bodyStrong">{title}</Text>
        <SecondaryText>{detail}</SecondaryText>
      </Column>
      {action && <Link {...action} />}
    </Row>
  );
}
