import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Action } from './Action';
import { Icon } from './Icon';
import { Link } from './Link';
import { Column, Row } from './Stack';
import { Text } from './Text';
import { TONES, type Tone } from './theme/colors';
import { RADII } from './theme/metrics';
import { useColors } from './theme/useColors';
import { useAnnouncement } from './useAnnouncement';

interface NoticeProps {
  tone: Tone;
  icon: LucideIcon;
  title: string;
  detail?: string;
  action?: Action;
}

export function Notice({ tone, icon, title, detail, action }: NoticeProps): ReactNode {
  const { foreground, background } = TONES[tone];
  const isError = tone === 'error';
  useAnnouncement(isError ? title : undefined);
  return (
    <Row gap={10} style={[styles.notice, { backgroundColor: useColors()[background] }]}>
      <View style={styles.icon}>
        <Icon icon={icon} size={18} color={foreground} />
      </View>
      <Column flex={1}>
        <Text role={isError ? 'alert' : undefined} variant="label" color={foreground}>
          {title}
        </Text>
        {detail !== undefined && (
          <Text variant="bodySmall" color={foreground}>
            {detail}
          </Text>
        )}
      </Column>
      {action && <Link {...action} color={foreground} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { paddingVertical: 11, paddingHorizontal: 14, borderRadius: RADII.medium },
  icon: { alignSelf: 'flex-start', marginTop: 1 },
});
