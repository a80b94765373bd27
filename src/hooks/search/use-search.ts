import { useMe } from "@/hooks/session/use-me";
import { removeLockedFilters, type SearchCriteria, type SearchFilters } from "@/lib/search/filters";
import { searchSlice } from "@/store/search-slice";
import { useAppDispatch, useAppSelector } from "@/store/store";

interface Search {
  /** What is sent to the server: the search without the filters that the tier lacks. */
  criteria: SearchCriteria;
  /** Includes locked filters, which apply again after an upgrade. */
  requestedFilters: SearchFilters;
  setFilters: (filters: SearchFilters) => void;
  /** Clears whatever `criteria` omits. */
  replaceSearch: (criteria: Partial<SearchCriteria>) => void;
}

const { filtersChanged, searchReplaced } = searchSlice.actions;

/** Returns `criteria` without the filters that the tier lacks, which the server would reject. */
export function useAllowedCriteria({ query, filters }: SearchCriteria): SearchCriteria {
  const { data: me } = useMe();
  return { query, filters: me ? removeLockedFilters(filters, me.limits.featureIds) : filters };
}

/** The Search tab's current search. */
export function useSearch(): Search {
  const dispatch = useAppDispatch();
  const query = useAppSelector((state) => state.search.query);
  const requestedFilters = useAppSelector((state) => state.search.filters);
  return {
    criteria: useAllowedCriteria({ query, filters: requestedFilters }),
    requestedFilters,
    setFilters: (filters) => dispatch(filtersChanged(filters)),
    replaceSearch: (criteria) => dispatch(searchReplaced(criteria)),
  };
}
