import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { RADII } from './theme/metrics';
import { useColors } from './theme/useColors';

export function Card({ style, children }: Pick<ViewProps, 'style' | 'children'>): ReactNode {
  const { surface, border, cardShadow } = useColors();
  return (
    <View
      style={[
        styles.card,
        { backgroundColor: surface, borderColor: border, boxShadow: `0 4px 16px ${cardShadow}` },
        style,
      ]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ card: { padding: 16, borderWidth: 1, borderRadius: RADII.large } });
