import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { formatCount } from '../../format/counts';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { useColors } from '../../ui/theme/useColors';
import { Touchable } from '../../ui/Touchable';
import { useAnnouncement } from '../../ui/useAnnouncement';

interface RatingInputProps {
  /** 0 until the user chooses. */
  value: number;
  error: string | undefined;
  onChange: (starCount: number) => void;
}

const RATING_LABELS = ['Not for me', 'Could be better', 'Good', 'Really good', 'Loved it'];

export function RatingInput({ value, error, onChange }: RatingInputProps): ReactNode {
  const colors = useColors();
  useAnnouncement(error);
  return (
    <Column gap={4} align="center">
      <Row role="radiogroup" aria-label="Rating" gap={4}>
        {RATING_LABELS.map((label, index) => {
          const starCount = index + 1;
          const isFilled = starCount <= value;
          return (
            <Touchable
              key={label}
              role="radio"
              aria-label={`${formatCount(starCount, 'star')}, ${label}`}
              aria-checked={starCount === value}
              haptic="selection"
              onPress={() => onChange(starCount)}
              style={styles.target}
            >
              <Star
                size={42}
                strokeWidth={1}
                color={isFilled ? colors.primary : colors.borderStrong}
                fill={isFilled ? colors.primary : 'none'}
              />
            </Touchable>
          );
        })}
      </Row>
      {error ? (
        <Text role="alert" variant="bodyStrong" color="error">
          {error}
        </Text>
      ) : (
        <Text variant="bodyStrong" color={value > 0 ? 'textPrimary' : 'textSecondary'}>
          {RATING_LABELS[value - 1] ?? 'Tap a star'}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  target: { width: 52, height: 52, alignItems: 'center', justifyContent: 'center' },
});
