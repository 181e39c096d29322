import { useState } from 'react';
import { useDebounce } from 'use-debounce';

interface SearchText {
  searchText: string;
  setSearchText: (text: string) => void;
  /** The trimmed text as of the last pause in typing. Clearing the field takes effect at once. */
  query: string;
}

const DEBOUNCE_MS = 200;

export function useSearchText(): SearchText {
  const [searchText, setSearchText] = useState('');
  const [debouncedText] = useDebounce(searchText.trim(), DEBOUNCE_MS);
  return { searchText, setSearchText, query: searchText === '' ? '' : debouncedText };
}
