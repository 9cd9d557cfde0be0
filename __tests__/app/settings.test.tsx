import { screen } from 'expo-router/testing-library';

import { FakeFileService } from '@/dev/fakes/FakeFileService';

import { confirmDeleteAll, pressButton, pressRadio, typeText } from '../support/actions';
import { createCheckIn } from '../support/checkIns';
import { renderApp, TODAY } from '../support/renderApp';

const url = '/settings';
const checkIns = [createCheckIn(TODAY)];

describe('appearance', () => {
  test('Dark themes the native surfaces too', async () => {
    const { services } = await renderApp({ url });

    await pressRadio('Dark');

    expect(services.applyNativeAppearance).toHaveBeenLastCalledWith('dark', '#131A1A');
  });

  test('applies at the next launch', async () => {
    const { relaunchApp } = await renderApp({ url });
    await pressRadio('Dark');

    await relaunchApp();

    expect(screen.getByText('Good afternoon')).toHaveStyle({ color: '#E6EAE6' });
  });

  test('stays as it was after a write error', async () => {
    const { database } = await renderApp({ url });
    database.failStatements(/UPDATE/);

    await pressRadio('Dark');

    expect(screen.getByRole('alert', { name: 'Could not save, try again' })).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'System' })).toBeChecked();
  });
});

describe('delete-all', () => {
  test.each(['', 'delete', 'DELET'])('is disabled while the input is "%s"', async (text) => {
    await renderApp({ url, checkIns });
    await pressButton('Delete all data');

    await typeText('Type DELETE to confirm', text);

    expect(screen.getByRole('button', { name: 'Delete' })).toBeDisabled();
  });

  test('changes nothing when cancelled', async () => {
    const { database } = await renderApp({ url, checkIns });
    await pressButton('Delete all data');
    await typeText('Type DELETE to confirm', 'DELETE');

    await pressButton('Cancel');

    expect(await database.readCheckIns()).toEqual(checkIns);
  });

  test('removes the cached export', async () => {
    const { fileService } = await renderApp({ url, checkIns });
    await pressButton(/^Export JSON/);

    await confirmDeleteAll();

    expect(fileService.cachedFile).toBeNull();
  });

  test('reports a cached export that it could not remove', async () => {
    const fileService = new FakeFileService();
    jest.spyOn(fileService, 'deleteSharedFiles').mockRejectedValue(new Error('Injected failure'));
    await renderApp({ url, checkIns, fileService });

    await confirmDeleteAll();

    expect(screen.getByRole('alert', { name: /^Data deleted, but a copy/ })).toBeOnTheScreen();
  });
});
