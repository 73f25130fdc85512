import { fromBase64 } from '@exodus/bytes/base64.js';
import type { OutputFile, PickedFile } from '@/services/device-services';
import type { FakeDeviceLocale } from '@dev/fakes/fake-device-locale';
import { createFakeServices, type FakeServices } from '@dev/fakes/fake-services';
import { renderSvgToPng } from './svg-to-png';

function downloadFile({ name, mimeType, content, encoding }: OutputFile): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(
    new Blob([encoding === 'base64' ? fromBase64(content) : content], { type: mimeType }),
  );
  link.download = name;
  link.click();
  URL.revokeObjectURL(link.href);
}

function openFileChooser(): Promise<PickedFile | null> {
  const input = document.createElement('input');
  input.type = 'file';
  return new Promise((resolve) => {
    input.oncancel = () => resolve(null);
    input.onchange = () => {
      const file = input.files?.[0];
      resolve(file ? { sizeBytes: file.size, readBytes: () => file.bytes() } : null);
    };
    input.click();
  });
}

function copyBrowserLocale(deviceLocale: FakeDeviceLocale): void {
  const { locale, timeZone, hour12 } = new Intl.DateTimeFormat(undefined, { hour: 'numeric' }).resolvedOptions();
  deviceLocale.languageCodes = navigator.languages.map((tag) => tag.replace(/-.*/, ''));
  deviceLocale.regionCode = new Intl.Locale(locale).maximize().region ?? '';
  deviceLocale.timeZone = timeZone;
  deviceLocale.is24HourClock = !hour12;
}

export function createBrowserServices(): FakeServices {
  const services = createFakeServices(localStorage);
  copyBrowserLocale(services.deviceLocale);
  services.imageCapture.renderPng = renderSvgToPng;
  services.photoLibrary.deliverFile = downloadFile;
  services.fileSharing.deliverFile = downloadFile;
  services.filePicker.pickFile = openFileChooser;
  return services;
}
