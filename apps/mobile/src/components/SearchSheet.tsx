import { LegendList } from '@legendapp/list/react-native';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { foldText } from '../format/foldText';
import { BottomSheet } from '../ui/BottomSheet';
import { Divider } from '../ui/Divider';
import type { Option } from '../ui/OptionSheet';
import { RadioRow } from '../ui/Radio';
import { SearchField } from '../ui/SearchField';
import { SecondaryText, Text } from '../ui/Text';
import { SCREEN_PADDING } from '../ui/theme/metrics';

export interface SearchOption<Value> extends Option<Value> {
  detail?: string;
  /** Further text that the search matches. */
  keywords?: string;
}

interface SearchSheetProps<Value> {
  title: string;
  placeholder: string;
  emptyMessage: string;
  options: readonly SearchOption<Value>[];
  value?: Value;
  /** Renders an action below the matches, for a query that is no option's label. */
  renderQueryAction?: (query: string) => ReactNode;
  onSelect: (option: Option<Value>) => void;
  onClose: () => void;
}

/** Picks one of many options, and closes. */
export function SearchSheet<Value extends string>({
  title,
  placeholder,
  emptyMessage,
  options,
  value,
  renderQueryAction,
  onSelect,
  onClose,
}: SearchSheetProps<Value>): ReactNode {
  const insets = useSafeAreaInsets();
  const [query, setQuery] = useState('');
  const foldedQuery = foldText(query);
  const matchingOptions = options.filter(({ label, detail = '', keywords = '' }) =>
    [label, detail, keywords].some((text) => foldText(text).includes(foldedQuery)),
  );
  const isNewLabel =
    foldedQuery !== '' && !matchingOptions.some(({ label }) => foldText(label) === foldedQuery);

  function renderOption({ item: option }: { item: SearchOption<Value> }): ReactNode {
    return (
      <RadioRow
        isSelected={option.value === value}
        onSelect={() => {
          onSelect(option);
          onClose();
        }}
      >
        <Text>{option.label}</Text>
        {option.detail !== undefined && <SecondaryText>{option.detail}</SecondaryText>}
      </RadioRow>
    );
  }

  return (
    <BottomSheet title={title} hasList onClose={onClose}>
      <View style={styles.header}>
        <SearchField placeholder={placeholder} value={query} onChangeText={setQuery} />
      </View>
      <LegendList
        // A new query starts at the top of its results.
        key={foldedQuery}
        data={matchingOptions}
        keyExtractor={(option) => option.value}
        renderItem={renderOption}
        ItemSeparatorComponent={Divider}
        ListFooterComponent={
          <View style={styles.footer}>
            {matchingOptions.length === 0 && <SecondaryText align="center">{emptyMessage}</SecondaryText>}
            {isNewLabel && renderQueryAction?.(query)}
          </View>
        }
        estimatedItemSize={60}
        recycleItems={false}
        keyboardShouldPersistTaps="handled"
        style={styles.list}
        contentContainerStyle={{
          paddingLeft: SCREEN_PADDING,
          paddingRight: SCREEN_PADDING,
          paddingBottom: insets.bottom,
        }}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  footer: { gap: 16, paddingVertical: 12 },
  header: { paddingVertical: 8, paddingHorizontal: SCREEN_PADDING },
  list: { flex: 1 },
});
