import { fireEvent, screen, within } from 'expo-router/testing-library';
import { Dimensions, Modal, Platform } from 'react-native';

import { MAX_CONTENT_WIDTH } from '@/lib/constants/layout';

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
export const pressTab = (name: Name) => pressByRole(Platform.OS === 'ios' ? 'button' : 'tab', name);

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

export async function answerQuiz(answers: number[]) {
  for (const answer of answers) {
    fireEvent.press(screen.getAllByRole('radio')[answer]);
    await pressButton('Next');
  }
}

export async function swipeToOnboardingPanel(panelIndex: number) {
  const x = panelIndex * Math.min(Dimensions.get('window').width, MAX_CONTENT_WIDTH);
  fireEvent.scroll(screen.getByTestId('onboarding pager'), {
    nativeEvent: { contentOffset: { x } },
  });
  await flushUpdates();
}

export const pressReminderSwitch = () => pressByRole('switch', 'Daily reminder');

/** Starts on Settings. */
export async function confirmDeleteAll() {
  await pressButton('Delete all data');
  await typeText('Type DELETE to confirm', 'DELETE');
  await pressButton('Delete');
}
