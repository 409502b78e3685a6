import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { ExpoRoot, router, Stack } from 'expo-router';
import { getMockContext } from 'expo-router/build/testing-library/mock-config';
import { type ComponentProps, createRef } from 'react';
import { create } from 'zustand';

import {
  UnsavedChangesGuard,
  type UnsavedChangesGuardHandle,
} from '@/components/navigation/UnsavedChangesGuard';

async function renderForm(guardProps: Partial<ComponentProps<typeof UnsavedChangesGuard>> = {}) {
  const useIsDirty = create<boolean>(() => true);
  const Form = () => <UnsavedChangesGuard isDirty={useIsDirty()} {...guardProps} />;
  const context = getMockContext({
    _layout: () => <Stack />,
    index: () => null,
    linked: () => null,
    linkedForm: () => <UnsavedChangesGuard isDirty title="Discard the linked form?" />,
    form: Form,
  });
  render(<ExpoRoot context={context} location="/" />);
  await act(async () => router.push('/form'));
  return { finishSave: () => act(async () => useIsDirty.setState(false)) };
}

function navigateBack() {
  return act(async () => router.back());
}

function pressButton(name: string) {
  return act(async () => fireEvent.press(screen.getByRole('button', { name })));
}

function isFormOpen() {
  return screen.UNSAFE_queryAllByType(UnsavedChangesGuard).length > 0;
}

test('a form with no changes closes without a question', async () => {
  await renderForm({ isDirty: false });

  await navigateBack();

  expect(isFormOpen()).toBe(false);
});

test('Keep editing leaves the form open', async () => {
  await renderForm();
  await navigateBack();

  await pressButton('Keep editing');

  expect(isFormOpen()).toBe(true);
});

test('it asks again after Keep editing', async () => {
  await renderForm();
  await navigateBack();
  await pressButton('Keep editing');

  await navigateBack();

  expect(screen.getByRole('heading', { name: 'Discard your changes?' })).toBeOnTheScreen();
});

test('Discard calls onDiscard and closes the form', async () => {
  const onDiscard = jest.fn();
  await renderForm({ onDiscard });
  await navigateBack();

  await pressButton('Discard');

  expect(onDiscard).toHaveBeenCalledTimes(1);
  expect(isFormOpen()).toBe(false);
});

test('a successful save closes the form', async () => {
  await renderForm({ onSave: async () => true });
  await navigateBack();

  await pressButton('Save changes');

  expect(isFormOpen()).toBe(false);
});

test('a failed save leaves the form open', async () => {
  await renderForm({ onSave: async () => false });
  await navigateBack();

  await pressButton('Save changes');

  expect(isFormOpen()).toBe(true);
});

test('a save that finishes while it asks closes the form', async () => {
  const { finishSave } = await renderForm();
  await navigateBack();

  await finishSave();

  expect(isFormOpen()).toBe(false);
});

test('allowExit lets a form with changes close without a question', async () => {
  const ref = createRef<UnsavedChangesGuardHandle>();
  await renderForm({ ref });

  ref.current?.allowExit();
  await navigateBack();

  expect(isFormOpen()).toBe(false);
});

describe('going to Home from a screen that covers the form', () => {
  async function dismissToHomeFrom(coveringRoute: string) {
    await renderForm();
    await act(async () => router.push(coveringRoute));
    await act(async () => router.dismissTo('/'));
  }

  test('returns to the form and asks', async () => {
    await dismissToHomeFrom('/linked');

    expect(screen.getByRole('heading', { name: 'Discard your changes?' })).toBeOnTheScreen();
  });

  test('reaches Home after Discard', async () => {
    await dismissToHomeFrom('/linked');

    await pressButton('Discard');

    expect(router.canGoBack()).toBe(false);
  });

  test('asks once for each form with changes', async () => {
    await dismissToHomeFrom('/linkedForm');

    await pressButton('Discard');

    expect(screen.getByRole('heading')).toHaveTextContent('Discard your changes?');
  });
});
