/** Records every snapshot that the app hands to the widgets, oldest first. */
export function createFakeWidgets() {
  const snapshots = [];
  return {
    snapshots,
    async setSnapshot(snapshot) {
      snapshots.push(snapshot);
    },
  };
}
