import { pressControl } from './pressControl';
import { renderApp } from './renderApp';
import { seedDocument } from './seedDocument';

/** Seeds a document with `seedOptions` and opens it on `tabName` of Document Detail. */
export async function renderDocument(services, seedOptions = {}, tabName = 'Text') {
  const seeded = await seedDocument(services, seedOptions);
  renderApp(services, `/documents/${seeded.document.id}`);
  await selectTab(tabName);
  return seeded;
}

export async function selectTab(tabName: string) {
  await pressControl(new RegExp(`^${tabName}`), 'tab');
}
