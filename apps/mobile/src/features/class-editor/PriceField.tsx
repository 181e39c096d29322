import { MAX_PRICE_MINOR } from '@eightcount/domain/classLimits';
import type { CurrencyCode } from '@eightcount/domain/currencies';
import { formatMoney, formatPrice, getEarningsMinor, PLATFORM_FEE_PERCENT } from '@eightcount/domain/money';
import { parsePrice } from '@eightcount/domain/priceInput';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { Field } from '../../ui/Field';
import { FormTextField } from '../../ui/FormTextField';
import { Column, Row } from '../../ui/Stack';
import { SecondaryText, Text } from '../../ui/Text';
import { RADII } from '../../ui/theme/metrics';
import { useColors } from '../../ui/theme/useColors';
import { useIsNarrowScreen } from '../../ui/useIsNarrowScreen';
import type { ClassFormControl } from './classFormSchema';

const MAX_ONE_ROW_PRICE_LENGTH = 6;

/** The price, beside what the instructor earns from it. A long price or an error takes the whole width. */
export function PriceField({
  control,
  currency,
}: {
  control: ClassFormControl;
  currency: CurrencyCode;
}): ReactNode {
  const colors = useColors();
  const { field, fieldState } = useController({ control, name: 'priceText' });
  const isOneRow = !useIsNarrowScreen() && field.value.length <= MAX_ONE_ROW_PRICE_LENGTH;
  const { priceMinor = 0 } = parsePrice(field.value, currency);
  const earningsMinor = priceMinor > MAX_PRICE_MINOR ? 0 : getEarningsMinor(priceMinor);

  return (
    <Column gap={10} style={isOneRow && styles.row}>
      <Column style={isOneRow && styles.priceColumn}>
        <FormTextField
          control={control}
          name="priceText"
          label="Price"
          placeholder={formatPrice(0, currency)}
          inputMode="decimal"
          returnKeyType="done"
          accessory={<SecondaryText style={styles.currency}>{currency}</SecondaryText>}
        />
      </Column>
      {!fieldState.invalid && (
        <Column style={isOneRow && styles.earningsColumn}>
          <Field label="You earn">
            <Row
              justify="space-between"
              isWrapping
              style={[styles.earnings, { backgroundColor: colors.successContainer }]}
            >
              <Text variant="title" color="success">
                {formatMoney(earningsMinor, currency)}
              </Text>
              <SecondaryText color="success">after {PLATFORM_FEE_PERCENT}% fee</SecondaryText>
            </Row>
          </Field>
        </Column>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  priceColumn: { flex: 2 },
  earningsColumn: { flex: 3 },
  currency: { paddingRight: 15 },
  earnings: {
    minHeight: 52,
    paddingHorizontal: 14,
    paddingVertical: 3,
    columnGap: 8,
    alignContent: 'center',
    borderRadius: RADII.medium,
  },
});
