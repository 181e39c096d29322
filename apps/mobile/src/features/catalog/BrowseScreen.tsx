import type { DanceStyle } from '@eightcount/contracts/classes';
import Heart from 'lucide-react-native/icons/heart';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSearchText } from '../../components/useSearchText';
import { useLocale } from '../../data/locale';
import { useStackNavigation } from '../../navigation/useStackNavigation';
import { LargeHeader } from '../../ui/Headings';
import { IconButton } from '../../ui/IconButton';
import { Screen } from '../../ui/Screen';
import { SearchField } from '../../ui/SearchField';
import { Column, Row } from '../../ui/Stack';
import { SCREEN_PADDING } from '../../ui/theme/metrics';
import { useIsNarrowScreen } from '../../ui/useIsNarrowScreen';
import { BrowseEmptyState } from './BrowseEmptyState';
import { BrowseResults } from './BrowseResults';
import { FilterButton } from './FilterButton';
import { countActiveFilters, toClassFilter, type FilterSelection } from './filterSelection';
import { FilterSheet } from './FilterSheet';
import { StyleChips } from './StyleChips';

export function BrowseScreen(): ReactNode {
  const navigation = useStackNavigation();
  const { timeZone } = useLocale();
  const isNarrowScreen = useIsNarrowScreen();
  const [danceStyle, setDanceStyle] = useState<DanceStyle>();
  const { searchText, setSearchText, query } = useSearchText();
  const [selection, setSelection] = useState<FilterSelection>({});
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const baseFilter = { styleId: danceStyle?.id, query: query || undefined };
  const filterCount = countActiveFilters(selection);

  function showAllClasses(): void {
    setDanceStyle(undefined);
    setSearchText('');
    setSelection({});
  }

  return (
    <Screen>
      <LargeHeader title={isNarrowScreen ? 'Find a class' : 'Find your next move'}>
        <View style={styles.savedButton}>
          <IconButton
            icon={Heart}
            label="Saved classes"
            onPress={() => navigation.navigate('SavedClasses')}
          />
        </View>
      </LargeHeader>
      <Row gap={8} style={styles.searchRow}>
        <Column flex={1}>
          <SearchField
            placeholder="Style, class or instructor"
            value={searchText}
            onChangeText={setSearchText}
          />
        </Column>
        <FilterButton filterCount={filterCount} onPress={() => setIsSheetOpen(true)} />
      </Row>
      <StyleChips selectedStyle={danceStyle} onSelect={setDanceStyle} />
      <BrowseResults
        // Only typing keeps the previous results on screen while the next ones load.
        key={JSON.stringify([danceStyle?.id, selection])}
        filter={{ ...baseFilter, ...toClassFilter(selection, timeZone) }}
        emptyState={
          <BrowseEmptyState
            danceStyle={danceStyle}
            query={query}
            hasFilters={filterCount > 0}
            onShowAll={showAllClasses}
          />
        }
      />
      {isSheetOpen && (
        <FilterSheet
          baseFilter={baseFilter}
          initialSelection={selection}
          onApply={setSelection}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  savedButton: { marginRight: -10 },
  searchRow: { paddingTop: 4, paddingBottom: 8, paddingHorizontal: SCREEN_PADDING },
});
