import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { pressControl } from './pressControl';
import { renderApp } from './renderApp';

/** Launches the app on `services`, which must hold a document, and waits for the cards. */
export async function renderLibrary(services) {
  renderApp(services);
  await screen.findAllByTestId('document-card');
}

/** Returns the card whose accessible name starts with `title`. */
export function getCard(title: string) {
  return screen.getByLabelText(new RegExp(`^${title}, `));
}

export function waitForCards(expectedTitles: string[]) {
  return waitFor(() => {
    const cards = screen.queryAllByTestId('document-card');
    const titles = cards.map((card) => card.props.accessibilityLabel.split(', ')[0]);
    expect(titles).toEqual(expectedTitles);
  });
}

export async function deleteThroughMenu(title: string) {
  fireEvent(getCard(title), 'longPress');
  await pressControl('Delete');
  await screen.findByText(`Delete “${title}”?`);
  await pressControl('Delete');
}

export function typeQuery(query: string) {
  fireEvent.changeText(screen.getByTestId('search-input'), query);
}
