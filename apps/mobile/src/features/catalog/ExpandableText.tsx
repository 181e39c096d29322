import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { findExcerpt } from '../../format/excerpts';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';

/** Shows the beginning of a long text, and all of it after a tap. */
export function ExpandableText({ text }: { text: string }): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  const excerpt = findExcerpt(text);
  if (text === '') return null;
  if (isExpanded || excerpt === null) return <Text selectable>{text}</Text>;
  return (
    <Touchable onPress={() => setIsExpanded(true)}>
      <Text>
        {excerpt}{' '}
        <Text variant="bodyStrong" style={styles.underlined}>
          More
        </Text>
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({ underlined: { textDecorationLine: 'underline' } });
