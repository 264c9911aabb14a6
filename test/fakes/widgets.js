export function createFakeWidgets() {
  const widgets = {
    snapshot: null,
    async writeSnapshot(snapshot) {
      widgets.snapshot = snapshot;
    },
  };
  return widgets;
}
