import { fireEvent, screen } from '@testing-library/react-native';

import { createCategory } from '@/lib/features/categories/editCategories';
import { pressControl } from '@/test/support/pressControl';
import { renderApp } from '@/test/support/renderApp';
import { renderDocument } from '@/test/support/renderDocument';
import { seedDocument } from '@/test/support/seedDocument';
import { createTestDependencies } from '@/test/support/testDependencies';

let services;

beforeEach(async () => {
  services = await createTestDependencies();
});

async function submitName(name) {
  const input = await screen.findByLabelText('Name');
  fireEvent.changeText(input, name);
  fireEvent(input, 'submitEditing');
}

it('adds the first category from the empty state', async () => {
  renderApp(services, '/categories');
  await pressControl('New category');

  await submitName('Travel');

  expect(await screen.findByRole('button', { name: 'Rename Travel' })).toBeOnTheScreen();
});

it('rejects a duplicate name and keeps the input', async () => {
  await createCategory(services, 'École');
  renderApp(services, '/categories');
  await pressControl('Add category');

  await submitName(' école ');

  expect(
    await screen.findByText('“École” is already there. Choose another name.'),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue(' école ');
});

it('lists a category under its new name', async () => {
  await createCategory(services, 'Travel');
  renderApp(services, '/categories');
  await pressControl('Rename Travel');

  await submitName('Holidays');

  expect(await screen.findByRole('button', { name: 'Rename Holidays' })).toBeOnTheScreen();
});

describe('closing the name sheet', () => {
  beforeEach(async () => {
    await createCategory(services, 'Travel');
    renderApp(services, '/categories');
    await pressControl('Rename Travel');
  });

  it('needs no confirmation while the name is unchanged', async () => {
    await pressControl('Cancel');

    expect(screen.queryByLabelText('Name', { includeHiddenElements: true })).toBeNull();
  });

  it('keeps a changed name on Keep editing', async () => {
    fireEvent.changeText(await screen.findByLabelText('Name'), 'Holidays');
    await pressControl('Cancel');

    await pressControl('Keep editing');

    expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Holidays');
  });

  it('drops a changed name on Discard', async () => {
    fireEvent.changeText(await screen.findByLabelText('Name'), 'Holidays');
    await pressControl('Cancel');

    await pressControl('Discard');

    expect(await screen.findByRole('button', { name: 'Rename Travel' })).toBeOnTheScreen();
  });
});

it('reports that a deleted category’s documents become uncategorized', async () => {
  const { id: categoryId } = await createCategory(services, 'Events');
  await seedDocument(services, { categoryId });
  await seedDocument(services, { categoryId });
  renderApp(services, '/categories');

  await pressControl('Delete Events');

  expect(await screen.findByText('Its 2 documents move to Uncategorized.')).toBeOnTheScreen();
});

it('picks one of 200 categories by its name', async () => {
  for (let boxNumber = 1; boxNumber <= 200; boxNumber++)
    await createCategory(services, `Box ${boxNumber}`);
  await renderDocument(services, {}, 'Info');
  await pressControl('All 200 categories…');

  fireEvent.changeText(await screen.findByLabelText('Find a category'), 'box 187');
  await pressControl('Box 187', 'radio');

  expect(await screen.findByRole('radio', { name: 'Box 187', checked: true })).toBeOnTheScreen();
  expect(screen.getAllByRole('radio')).toHaveLength(9);
});
