import type { ClassListing } from '@eightcount/contracts/catalog';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Cover } from '../../components/Cover';
import { SaveClassButton } from '../../components/SaveClassButton';
import { ShareButton } from '../../components/ShareButton';
import { useStackNavigation } from '../../navigation/useStackNavigation';
import { IconButton } from '../../ui/IconButton';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { MIN_TARGET_SIZE, RADII } from '../../ui/theme/metrics';

/** The cover with its buttons, and the title. */
export function ClassHeader({ listing, isOwner }: { listing: ClassListing; isOwner: boolean }): ReactNode {
  const navigation = useStackNavigation();
  return (
    <Column gap={4}>
      <View style={styles.coverFrame}>
        <Cover styleId={listing.styleId} coverUrl={listing.coverUrl} style={styles.cover} />
        <Row justify="space-between" align="stretch" style={styles.buttons}>
          <IconButton icon={ArrowLeft} label="Back" tone="overlay" onPress={() => navigation.goBack()} />
          <Column justify="space-between">
            {!isOwner && <SaveClassButton classId={listing.id} overlaySize={MIN_TARGET_SIZE} />}
            {listing.active && (
              <ShareButton path={`/classes/${listing.id}`} title={listing.title} tone="overlay" />
            )}
          </Column>
        </Row>
      </View>
      <Text variant="label" color="primary">
        {listing.styleName} · Live, one to one
      </Text>
      <Text role="heading" variant="headline">
        {listing.title}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  coverFrame: { marginHorizontal: -12, marginBottom: 16 },
  cover: { aspectRatio: 374 / 299, borderRadius: RADII.extraLarge },
  buttons: { position: 'absolute', top: 12, bottom: 12, left: 12, right: 12 },
});
