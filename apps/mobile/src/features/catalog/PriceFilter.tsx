import { currencySchema } from '@eightcount/contracts/primitives';
import type { CurrencyCode } from '@eightcount/domain/currencies';
import { useState, type ReactNode } from 'react';
import { SectionQueryView } from '../../components/SectionQueryView';
import { usePriceHistogram } from '../../data/catalog';
import { useLocale } from '../../data/locale';
import { Chip } from '../../ui/Chip';
import { Link } from '../../ui/Link';
import { RangeSlider } from '../../ui/RangeSlider';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { FilterSection } from './FilterSection';
import type { PriceSelection } from './filterSelection';
import { formatBoundaryPrice, formatPriceSelection, toPriceSelection, toSliderRange } from './priceRange';

interface PriceFilterProps {
  price: PriceSelection | undefined;
  onChange: (price: PriceSelection | undefined) => void;
}

const THUMB_LABELS = { lower: 'Lowest price', upper: 'Highest price' };

/** Prices in different currencies are never compared, so a price range also selects its currency. */
export function PriceFilter({ price, onChange }: PriceFilterProps): ReactNode {
  const deviceCurrency = currencySchema.safeParse(useLocale().currencies[0]).data;
  const [preferredCurrency, setPreferredCurrency] = useState(price?.currency ?? deviceCurrency ?? 'USD');
  const [isChoosingCurrency, setIsChoosingCurrency] = useState(false);
  const query = usePriceHistogram(preferredCurrency);

  function selectCurrency(currency: CurrencyCode): void {
    if (currency !== price?.currency) onChange(undefined);
    setPreferredCurrency(currency);
    setIsChoosingCurrency(false);
  }

  return (
    <FilterSection
      title="Price per lesson"
      detail={<Text variant="label">{formatPriceSelection(price)}</Text>}
    >
      <SectionQueryView query={query} subject="prices" skeletonHeight={76}>
        {(histogram) => (
          <Column>
            <RangeSlider
              bucketCounts={histogram.bucketCounts}
              range={toSliderRange(histogram, price)}
              thumbLabels={THUMB_LABELS}
              formatBoundary={(boundary) => formatBoundaryPrice(histogram, boundary)}
              onChange={(range) => onChange(toPriceSelection(histogram, range))}
            />
            <Row justify="space-between" isWrapping>
              <Text variant="caption" color="textSecondary">
                {formatBoundaryPrice(histogram, 0)}
              </Text>
              <Link
                label={`Classes in ${histogram.currency}`}
                onPress={() => setIsChoosingCurrency(!isChoosingCurrency)}
              />
              <Text variant="caption" color="textSecondary">
                {formatBoundaryPrice(histogram, histogram.bucketCounts.length)}
              </Text>
            </Row>
          </Column>
        )}
      </SectionQueryView>
      {isChoosingCurrency && (
        <Row role="radiogroup" aria-label="Currency" gap={8} isWrapping>
          {query.data?.currencies.map((currency) => (
            <Chip
              key={currency}
              label={currency}
              isSelected={currency === query.data.currency}
              onPress={() => selectCurrency(currency)}
            />
          ))}
        </Row>
      )}
    </FilterSection>
  );
}
