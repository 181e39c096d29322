import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';
import { TONES, type Tone } from './theme/colors';
import { RADII } from './theme/metrics';
import { useColors } from './theme/useColors';

interface TagProps {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
}

export function Tag({ label, tone = 'neutral', icon }: TagProps): ReactNode {
  const { foreground, background } = TONES[tone];
  return (
    <Row gap={4} style={[styles.tag, { backgroundColor: useColors()[background] }]}>
      {icon && <Icon icon={icon} size={13} color={foreground} />}
      <Text variant="captionStrong" color={foreground} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  tag: { minHeight: 26, maxWidth: '100%', paddingHorizontal: 10, borderRadius: RADII.full },
  label: { flexShrink: 1 },
});
