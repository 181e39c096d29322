import type { MessageInput } from '@eightcount/contracts/messaging';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column } from '../../ui/Stack';
import { BookingCard } from './BookingCard';

interface MessageLayoutProps extends Pick<MessageInput, 'attachment'> {
  isOwn: boolean;
  caption: ReactNode;
  /** The bubble. */
  children: ReactNode;
}

/** Stacks a message's booking card, bubble and caption on its sender's side. */
export function MessageLayout({ isOwn, attachment, caption, children }: MessageLayoutProps): ReactNode {
  const align = isOwn ? 'flex-end' : 'flex-start';
  return (
    <Column gap={8} align={align} style={styles.message}>
      {attachment && <BookingCard bookingId={attachment.bookingId} />}
      <Column gap={4} align={align} style={styles.content}>
        {children}
        {caption}
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({ message: { paddingBottom: 8 }, content: { alignSelf: 'stretch' } });
