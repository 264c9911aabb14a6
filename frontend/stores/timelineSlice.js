import { listTimelineRows } from '../database/timelineRepository';

export const PAGE_SIZE = 30;

/** Keeps the object of each unchanged row, so that its memoized component does not render again. */
function reuseUnchangedRows(rows, previousRows) {
  const previousRowsById = new Map(previousRows?.map((row) => [row.id, row]));
  return rows.map((row) => {
    const previousRow = previousRowsById.get(row.id);
    return previousRow && JSON.stringify(previousRow) === JSON.stringify(row) ? previousRow : row;
  });
}

/** The state and actions of one paged timeline. No action rejects: a failure becomes error. */
export function createTimelineSlice({ database, services }, initialFilter, set, get) {
  let requestedFilter = initialFilter;
  // Only the latest request may change the state. null when none is in progress.
  let activeRequest = null;

  async function loadRows(keptRows, rowCount) {
    const request = { filter: requestedFilter };
    const { filter } = request;
    const isStale = () => activeRequest !== request;
    activeRequest = request;
    try {
      const rows = await database.read((connection) => {
        if (isStale()) return [];
        const todayDate = services.clock.getMoment().localDate;
        // The extra row tells whether another page exists.
        const options = { filter, afterRow: keptRows.at(-1), todayDate, limit: rowCount + 1 };
        return listTimelineRows(connection, options);
      });
      if (isStale()) return;
      const pageRows = rows.slice(0, rowCount);
      activeRequest = null;
      set({
        filter,
        rows:
          keptRows.length > 0
            ? keptRows.concat(pageRows)
            : reuseUnchangedRows(pageRows, get().rows),
        hasMore: rows.length > rowCount,
        error: null,
      });
    } catch (error) {
      if (isStale()) return;
      activeRequest = null;
      // Rows are dropped unless only a later page failed: they could be outdated.
      set({ filter, rows: keptRows.length > 0 ? keptRows : null, error });
    }
  }

  return {
    /** The filter that rows belong to. */
    filter: initialFilter,
    /** null before the first page has loaded. */
    rows: null,
    hasMore: false,
    error: null,

    loadFirstPage(filter = requestedFilter) {
      requestedFilter = filter;
      return loadRows([], PAGE_SIZE);
    },

    async loadNextPage() {
      const { rows, hasMore } = get();
      if (rows && hasMore && !activeRequest) await loadRows(rows, PAGE_SIZE);
    },

    /** Reloads as many rows as are loaded, so that the list keeps its scroll position. */
    reloadRows: () => loadRows([], Math.max(PAGE_SIZE, get().rows?.length ?? 0)),

    resetTimeline() {
      requestedFilter = initialFilter;
      activeRequest = null;
      set({ filter: initialFilter, rows: null, hasMore: false, error: null });
    },
  };
}
