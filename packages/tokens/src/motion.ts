export const DURATIONS_MS = {
  exit: 150,
  enter: 200,
  reposition: 300,
  skeletonPulse: 700,
  snackbar: 4000,
  snackbarWithAction: 8000,
} as const;

/** Control points of cubic Bézier curves. */
export const EASINGS = {
  enter: [0.05, 0.7, 0.1, 1],
  exit: [0.3, 0, 0.8, 0.15],
} as const;
