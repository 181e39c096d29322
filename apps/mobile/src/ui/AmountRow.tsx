import type { ReactNode } from 'react';
import { Row } from './Stack';
import { Text } from './Text';

export function AmountRow({
  label,
  amount,
  isTotal = false,
}: {
  label: string;
  amount: string;
  isTotal?: boolean;
}): ReactNode {
  return (
    <Row justify="space-between" isWrapping>
      <Text variant={isTotal ? 'bodyStrong' : 'body'} color={isTotal ? 'textPrimary' : 'textSecondary'}>
        {label}
      </Text>
      <Text variant={isTotal ? 'title' : 'body'}>{amount}</Text>
    </Row>
  );
}
