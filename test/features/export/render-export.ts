import { screen } from '@testing-library/react-native';
import { Text } from 'react-native-svg';
import { createBlockFixture } from '@dev/fixtures/builders';
import { dispatchEvent, openTab, pressButton, renderApp } from '@test/support/render-app';

export const MIA_MATH = createBlockFixture({ pickupPerson: 'Dad' });
export const LEO_ART = createBlockFixture({ id: 'leo-art', childId: 'leo', subjectId: 'art', time: '15:30-16:00' });

export function getPreview() {
  return screen.getByRole('img', { name: /Preview of|미리보기/ });
}

export function getCaptureView() {
  return screen.getByTestId('export-capture', { includeHiddenElements: true });
}

export function listSheetTexts(view = getPreview()) {
  return view.findAllByType(Text).map((text) => text.props.children);
}

/** Launches the app and opens the grid of the first timetable, in any language. */
export async function renderGrid({ data, ...options } = {}) {
  const services = await renderApp({ ...options, data: { blocks: [MIA_MATH, LEO_ART], ...data } });
  await openTab(/^(Timetables|시간표)$/);
  await dispatchEvent(screen.getByText(data?.timetables?.[0].name ?? 'Spring term'), 'press');
  return services;
}

export async function renderExport(options) {
  const services = await renderGrid(options);
  await pressButton(/Export|내보내기/);
  await dispatchEvent(getPreview(), 'layout', { nativeEvent: { layout: { width: 329, height: 600 } } });
  return services;
}

/** Jest has no layout engine, so this fires the event that starts the capture. */
export function completeCaptureLayout() {
  return dispatchEvent(getCaptureView(), 'layout');
}

export async function exportImage(buttonName) {
  await pressButton(buttonName);
  await completeCaptureLayout();
}
