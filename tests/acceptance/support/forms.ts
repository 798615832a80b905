import { act, fireEvent, fireEventAsync, screen } from '@testing-library/react-native';

import { openTab, pressButton } from './actions';

export async function typeText(label: string, text: string) {
  fireEvent.changeText(
    (await screen.findAllByLabelText(label)).find(element => element.type === 'TextInput'),
    text,
  );
}

export async function pressRadio(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('radio', { name }));
}

/** Delivers two presses before the app can render between them. */
export async function pressTwice(name: string | RegExp) {
  const button = await screen.findByRole('button', { name, disabled: false });
  act(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
}

export async function openMenuRow(name: string | RegExp) {
  openTab('Menu');
  await pressButton(name);
}

/** Fills in and submits the open sign-in screen. */
export async function submitPassword({ email, password }: { email: string; password: string }) {
  await typeText('E-mail', email);
  await typeText('Password', password);
  await pressButton('Sign in');
}

/** Leaves the topmost screen as the native header's back button or a swipe does. */
export async function goBack() {
  const screens = screen.UNSAFE_root.findAll(element => element.type === 'RNSScreen' && element.props.onDismissed);
  const topScreen = screens[screens.length - 1];
  await fireEventAsync(topScreen, topScreen.props.preventNativeDismiss ? 'nativeDismissCancelled' : 'dismissed', {
    nativeEvent: { dismissCount: 1 },
  });
}
