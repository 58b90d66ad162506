/** A Tuesday. `renderApp` starts on this date by default. */
export const TODAY = '2027-01-12';
export const YESTERDAY = '2027-01-11';
/** The earliest date inside the free history window on `TODAY`. */
export const DAY_30 = '2026-12-13';
/** The latest locked date on `TODAY`. */
export const DAY_31 = '2026-12-12';

export const SAVE_ERROR = "Couldn't save — try again";
