import { screen } from '@testing-library/react-native';
import { createTimetableFixture } from '@dev/fixtures/builders';
import { pressButton, pressControl } from '@test/support/render-app';
import { completeCaptureLayout, exportImage, getCaptureView, listSheetTexts, renderExport } from './render-export';

const FAILURE_MESSAGE = "Couldn't create image, try again";

function denyPhotoPermission({ photoLibrary }) {
  photoLibrary.isPermissionDenied = true;
}

describe('Share', () => {
  it('offers a PNG to the share sheet', async () => {
    const { fileSharing } = await renderExport();

    await exportImage('Share');

    expect(fileSharing.cachedFiles).toEqual([
      { name: 'Spring term.png', mimeType: 'image/png', content: 'iVBORw0KGgo=', encoding: 'base64' },
    ]);
    expect(screen.getByRole('alert')).toHaveTextContent('Timetable shared');
  });

  it('captures the grid and legend that the preview shows', async () => {
    await renderExport();

    await pressButton('Share');

    expect(listSheetTexts(getCaptureView())).toEqual(listSheetTexts());
    expect(listSheetTexts()).toEqual(expect.arrayContaining(['Monday', '09:00', 'Mia', 'Leo', 'Math', 'Art']));
  });

  it('shows no toast when the share sheet is dismissed', async () => {
    await renderExport({ configure: ({ fileSharing }) => (fileSharing.shouldDismiss = true) });

    await exportImage('Share');

    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  });

  it('works after photo permission is denied', async () => {
    const { fileSharing } = await renderExport({ configure: denyPhotoPermission });
    await exportImage('Save to Photos');

    await exportImage('Share');

    expect(fileSharing.cachedFiles).toHaveLength(1);
  });
});

describe('Save to Photos', () => {
  it('saves the image and confirms it', async () => {
    const { photoLibrary } = await renderExport();

    await exportImage('Save to Photos');

    expect(photoLibrary.savedFiles).toMatchObject([{ name: 'Spring term.png' }]);
    expect(screen.getByRole('alert')).toHaveTextContent('Saved to Photos');
  });

  it('explains a denied permission', async () => {
    await renderExport({ configure: denyPhotoPermission });

    await exportImage('Save to Photos');

    expect(screen.getByRole('alert')).toHaveTextContent(/isn't allowed to save to Photos.*use Share/);
  });
});

describe('file name', () => {
  it('includes the selected child', async () => {
    const { fileSharing } = await renderExport();
    await pressControl('radio', 'Mia');

    await exportImage('Share');

    expect(fileSharing.cachedFiles[0].name).toBe('Spring term - Mia.png');
  });

  it('omits the unsafe characters that the title keeps', async () => {
    const timetables = [createTimetableFixture({ name: 'Mia / Leo: 50% #1?' })];
    const { fileSharing } = await renderExport({ data: { timetables } });

    await exportImage('Share');

    expect(fileSharing.cachedFiles[0].name).toBe('Mia Leo 50 1.png');
    expect(listSheetTexts()[0]).toBe('Mia / Leo: 50% #1?');
  });
});

describe('capture', () => {
  it.each([
    [2, { width: 1188, height: 840 }],
    [3, { width: 792, height: 560 }],
  ])('has 2376 x 1680 pixels at pixel ratio %d on a small phone with large text', async (scale, expectedViewSize) => {
    const { imageCapture } = await renderExport({ window: { width: 320, height: 568, fontScale: 3, scale } });

    await pressButton('Share');
    expect(getCaptureView()).toHaveStyle(expectedViewSize);
    await completeCaptureLayout();

    expect(imageCapture.capturedSizes).toEqual([{ width: 2376, height: 1680 }]);
  });

  it('marks the pressed button as busy', async () => {
    await renderExport();

    await pressButton('Share');

    expect(screen.getByRole('button', { name: 'Share' })).toBeBusy();
  });

  it('ignores further presses while it is busy', async () => {
    const { fileSharing, photoLibrary } = await renderExport();
    await pressButton('Share');

    await pressButton('Share');
    await exportImage('Save to Photos');

    expect(fileSharing.cachedFiles).toHaveLength(1);
    expect(photoLibrary.savedFiles).toEqual([]);
  });
});

describe('failure', () => {
  it.each([
    ['imageCapture', 'capturePng'],
    ['photoLibrary', 'saveImage'],
  ])('shows the error when %s.%s rejects', async (serviceName, methodName) => {
    const services = await renderExport();
    jest.spyOn(services[serviceName], methodName).mockRejectedValue(new Error(`${methodName} failed`));

    await exportImage('Save to Photos');

    expect(screen.getByRole('alert')).toHaveTextContent(FAILURE_MESSAGE);
  });

  it('allows a retry', async () => {
    const { imageCapture, fileSharing } = await renderExport();
    imageCapture.shouldFail = true;
    await exportImage('Share');
    imageCapture.shouldFail = false;

    await exportImage('Share');

    expect(fileSharing.cachedFiles).toHaveLength(1);
  });
});
