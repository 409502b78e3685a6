import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { getProfile, updateProfile } from '@/db/businessProfile';
import sampleLogo from '@/dev/sampleData/sampleLogo.json';
import { getLegibleAccentColor } from '@/domain/branding';
import { fillField, pressButton } from '@/test/support/interactions';
import { renderApp } from '@/test/support/renderApp';
import { createTestServices } from '@/test/support/testServices';

const SAVED_LOGO_FILE_NAME = 'logo-saved';
const JPEG_LOGO_BASE64 = '/9j/4AAQSkZJRgAB';

async function renderWithSavedLogo({ hasFile = true } = {}) {
  const services = createTestServices();
  if (hasFile) await services.files.writeLogo(SAVED_LOGO_FILE_NAME, sampleLogo.base64);
  services.logoPicker.pickLogo.mockResolvedValue(JPEG_LOGO_BASE64);
  const changes = { logoUri: SAVED_LOGO_FILE_NAME, logoRemoteKey: 'remote-key' };
  return renderApp({
    services,
    isPro: true,
    route: '/branding',
    seed: (database) => database.write((session) => updateProfile(session, changes, new Date())),
  });
}

function waitForPreviewToContain(expectedHtml: string) {
  return waitFor(() =>
    expect(screen.getByLabelText('Example invoice').props.html).toContain(expectedHtml),
  );
}

async function submitCustomColor(text: string) {
  fireEvent.press(await screen.findByRole('radio', { name: 'Custom color' }));
  await fillField('Color code', text);
  await pressButton('Use this color');
}

describe('for a free user', () => {
  test('the route is locked', async () => {
    await renderApp({ route: '/branding' });

    expect(await screen.findByText('Branding comes with Pro')).toBeVisible();
    expect(screen.queryByText('Choose a logo')).toBeNull();
  });

  test('the Settings row leads through a purchase to Branding', async () => {
    await renderApp({ route: '/settings' });

    await pressButton(/Branding and logo/);
    await pressButton(/Get Pro for/);

    expect(await screen.findByRole('button', { name: 'Choose a logo' })).toBeVisible();
  });
});

describe('logo', () => {
  test('appears in the preview once chosen', async () => {
    const { services } = await renderApp({ isPro: true, route: '/branding' });
    services.logoPicker.pickLogo.mockResolvedValue(sampleLogo.base64);

    await pressButton('Choose a logo');

    await waitForPreviewToContain(`data:image/png;base64,${sampleLogo.base64}`);
  });

  test('replacing it leaves only the new file', async () => {
    const { services, database } = await renderWithSavedLogo();

    await pressButton('Replace logo');

    await screen.findByText('Logo saved');
    const { logoUri, logoRemoteKey } = await database.read(getProfile);
    expect(await services.files.readLogo(logoUri!)).toBe(JPEG_LOGO_BASE64);
    expect(await services.files.readLogo(SAVED_LOGO_FILE_NAME)).toBeNull();
    expect(logoRemoteKey).toBeNull();
  });

  test('a failed commit leaves only the previous file', async () => {
    const { services, database } = await renderWithSavedLogo();
    const initialUsage = await services.files.getUsage();
    jest.spyOn(database, 'write').mockRejectedValue(new Error('disk full'));

    await pressButton('Replace logo');

    await screen.findByText('Could not use that image, try another');
    expect(await services.files.readLogo(SAVED_LOGO_FILE_NAME)).toBe(sampleLogo.base64);
    expect(await services.files.getUsage()).toEqual(initialUsage);
  });

  test('canceling the picker keeps it', async () => {
    const { services, database } = await renderWithSavedLogo();
    services.logoPicker.pickLogo.mockResolvedValue(null);

    await pressButton('Replace logo');

    await waitFor(() => expect(services.logoPicker.pickLogo).toHaveBeenCalled());
    expect(await database.read(getProfile)).toMatchObject({ logoUri: SAVED_LOGO_FILE_NAME });
  });

  test('removing it clears the profile and deletes the file', async () => {
    const { services, database } = await renderWithSavedLogo();

    await pressButton('Remove logo');
    await pressButton('Remove');

    await screen.findByText('Logo removed');
    expect(await database.read(getProfile)).toMatchObject({ logoUri: null, logoRemoteKey: null });
    expect(await services.files.readLogo(SAVED_LOGO_FILE_NAME)).toBeNull();
  });

  test('a missing file means no logo', async () => {
    await renderWithSavedLogo({ hasFile: false });

    await screen.findByText('Choose a logo');
    expect(screen.getByLabelText('Example invoice').props.html).not.toContain('<img');
  });
});

describe('accent color', () => {
  test('a swatch updates the preview', async () => {
    await renderApp({ isPro: true, route: '/branding' });

    fireEvent.press(await screen.findByRole('radio', { name: 'Green' }));

    await waitForPreviewToContain('#1e7040');
    expect(screen.getByRole('radio', { name: 'Green' })).toBeChecked();
  });

  test('a pale custom color is previewed darker, with a note', async () => {
    await renderApp({ isPro: true, route: '/branding' });

    await submitCustomColor('ffe066');

    await waitForPreviewToContain(getLegibleAccentColor('#FFE066'));
    expect(await screen.findByText(/#FFE066 is too light to read on white/)).toBeVisible();
  });

  test('an invalid custom color gets a field error', async () => {
    await renderApp({ isPro: true, route: '/branding' });

    await submitCustomColor('#12345');

    expect(await screen.findByRole('alert')).toHaveTextContent('Enter a color like #0D3B66');
  });
});
