import fc from 'fast-check';

const DAY_MS = 86_400_000;
export const YEAR_MS = 365 * DAY_MS;

/** How often each step occurs, relative to the others. */
const STEP_WEIGHTS = {
  createSetlist: 1,
  deleteSetlist: 1,
  renameSetlist: 8,
  editNotes: 2,
  addItem: 6,
  editItemNote: 5,
  moveItem: 4,
  removeItem: 2,
  toggleFavorite: 4,
  recordSearch: 3,
  removeSearch: 1,
  clearSearches: 1,
  startSync: 14,
  advanceExchange: 30,
  deliverAll: 6,
  dropExchange: 4,
  replayRequest: 5,
  killDuringWrite: 4,
  killNow: 1,
  checkConvergence: 2,
};

const stepArbitrary = fc.record({
  type: fc.constantFrom(
    ...Object.entries(STEP_WEIGHTS).flatMap(([type, weight]) => Array(weight).fill(type)),
  ),
  /** Index 3 is a second browser tab on the first device. */
  deviceIndex: fc.nat(3),
  /** Chooses the setlist, item, song or request that the step acts on. */
  choice: fc.nat(9999),
  delayMs: fc.oneof(
    { weight: 40, arbitrary: fc.integer({ min: 1, max: 1500 }) },
    { weight: 4, arbitrary: fc.integer({ min: 13_000, max: 600_000 }) },
    { weight: 1, arbitrary: fc.integer({ min: 1, max: 20 }).map((dayCount) => dayCount * DAY_MS) },
  ),
});

const clockErrorArbitrary = fc.oneof(
  fc.integer({ min: -5000, max: 5000 }),
  fc.integer({ min: -YEAR_MS, max: YEAR_MS }),
);

export const scheduleArbitrary = fc.noBias(
  fc.record({
    clockErrorsMs: fc.tuple(clockErrorArbitrary, clockErrorArbitrary, clockErrorArbitrary),
    steps: fc.array(stepArbitrary, { maxLength: 300, size: 'max' }),
  }),
);
