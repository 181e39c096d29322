import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useIsOnline } from '../data/connectivity';
import { usePorts } from '../ports/Ports';
import { Icon } from '../ui/Icon';
import { Link } from '../ui/Link';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { RADII, SCREEN_PADDING } from '../ui/theme/metrics';
import { useColors } from '../ui/theme/useColors';

/** Sits above cached content while the device is offline. */
export function OfflineBanner({ detail = 'This may be out of date.' }: { detail?: string }): ReactNode {
  const colors = useColors();
  const { connectivity } = usePorts();
  if (useIsOnline()) return null;
  return (
    <Row role="alert" gap={12} style={[styles.banner, { backgroundColor: colors.inverseSurface }]}>
      <Icon icon={WifiOff} color="onInverseSurface" />
      <Column flex={1}>
        <Text variant="label" color="onInverseSurface">
          You’re offline
        </Text>
        <Text variant="caption" color="onInverseSurface">
          {detail}
        </Text>
      </Column>
      <Link label="Retry" color="onInverseSurface" onPress={() => void connectivity.refresh()} />
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: 56,
    marginHorizontal: SCREEN_PADDING,
    marginTop: 8,
    marginBottom: 4,
    paddingHorizontal: 14,
    paddingVertical: 8,
    borderRadius: RADII.medium,
  },
});
