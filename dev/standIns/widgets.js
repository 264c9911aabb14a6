export { createFakeWidgets as createPreviewWidgets } from '../../test/fakes/widgets';
