import { fireEvent, screen, within } from 'expo-router/testing-library';
import { Modal } from 'react-native';

import { flushUpdates } from './renderApp';

type Name = string | RegExp;

/** While a modal is open, only its controls can be pressed. */
async function pressByRole(role: string, name: Name) {
  const [modal] = screen.UNSAFE_queryAllByType(Modal);
  fireEvent.press((modal ? within(modal) : screen).getByRole(role, { name }));
  await flushUpdates();
}

export const pressButton = (name: Name) => pressByRole('button', name);
export const pressRadio = (name: Name) => pressByRole('radio', name);
export const pressTab = (name: Name) => pressByRole('tab', name);

export async function typeText(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await flushUpdates();
}

export async function pickValue(fieldLabel: string, value: string) {
  await pressButton(new RegExp(`^${fieldLabel},`));
  await typeText('Picker value', value);
  await pressButton('Done');
}

export function selectRating(fieldLabel: string, rating: number) {
  return pressRadio(new RegExp(`^${fieldLabel}, ${rating} of 5`));
}

export async function rateQuickFields() {
  await selectRating('Morning energy', 4);
  await selectRating('Afternoon energy', 2);
  await selectRating('Evening energy', 3);
  await selectRating('Mood', 4);
  await selectRating('Focus', 3);
}

export async function fillQuickFields(bedTime = '23:30', wakeTime = '07:00') {
  await pickValue('Bedtime', bedTime);
  await pickValue('Wake time', wakeTime);
  await rateQuickFields();
}

/** Starts and ends on Today. */
export async function logQuickCheckIn() {
  await pressButton(/^Quick check-in/);
  await fillQuickFields();
  await pressButton('Save');
}

/** The test renderer computes no layout, so charts draw only after this. */
export async function layOutViews(width = 324) {
  for (const view of screen.UNSAFE_root.findAll(
    (node) => node.type === 'View' && node.props.onLayout,
  )) {
    fireEvent(view, 'layout', {
      persist() {},
      nativeEvent: { layout: { x: 0, y: 0, width, height: 600 } },
    });
  }
  await flushUpdates();
}
