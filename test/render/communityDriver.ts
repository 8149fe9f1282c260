import { act, fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { waitForPendingWork } from './renderApp';

/** Sends `url` to the running app. */
export async function openLink(url: string) {
  const [, listener] = jest.mocked(Linking).addEventListener.mock.lastCall ?? [];
  await act(() => Promise.resolve(listener?.({ url })));
  await waitForPendingWork();
}

export async function typeText(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await waitForPendingWork();
}
