import type { ClassFilter } from '@eightcount/contracts/catalog';

export type PriceSelection = Pick<ClassFilter, 'currency' | 'minPriceMinor' | 'maxPriceMinor'>;

/** The state of the filter sheet. A section without a selection is undefined. */
export interface FilterSelection extends Pick<
  ClassFilter,
  'levels' | 'durationsMin' | 'timesOfDay' | 'languages'
> {
  price?: PriceSelection;
}

export function countActiveFilters(selection: FilterSelection): number {
  return Object.values(selection).filter(Boolean).length;
}

export function toClassFilter({ price, ...selection }: FilterSelection, timeZone: string): ClassFilter {
  return { ...selection, ...price, timeZone: selection.timesOfDay && timeZone };
}

/** Adds `value` to a section's selection, or removes it. */
export function toggleValue<Value>(values: Value[] = [], value: Value): Value[] | undefined {
  const newValues = values.includes(value) ? values.filter((other) => other !== value) : [...values, value];
  return newValues.length > 0 ? newValues : undefined;
}
