import type { ReactNode } from 'react';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';

interface FilterSectionProps {
  title: string;
  /** Sits at the right of the title. */
  detail?: ReactNode;
  children: ReactNode;
}

export function FilterSection({ title, detail, children }: FilterSectionProps): ReactNode {
  return (
    <Column gap={12}>
      <Row justify="space-between" isWrapping>
        <Text role="heading" variant="bodyStrong">
          {title}
        </Text>
        {detail}
      </Row>
      {children}
    </Column>
  );
}
