// Each fake has one replaceable function, which the preview connects to the browser.
import type { HostInstance } from 'react-native';
import type {
  FilePicker,
  FileSharing,
  ImageCapture,
  OutputFile,
  PhotoLibrary,
  PixelSize,
} from '@/services/device-services';

const PNG_SIGNATURE_BASE64 = 'iVBORw0KGgo=';

export class FakeImageCapture implements ImageCapture {
  shouldFail = false;
  capturedSizes: PixelSize[] = [];
  renderPng: ImageCapture['capturePng'] = async () => PNG_SIGNATURE_BASE64;

  async capturePng(view: HostInstance, size: PixelSize): Promise<string> {
    if (this.shouldFail) throw new Error('capturePng failed: shouldFail is true');
    this.capturedSizes.push(size);
    return this.renderPng(view, size);
  }
}

export class FakePhotoLibrary implements PhotoLibrary {
  isPermissionDenied = false;
  savedFiles: OutputFile[] = [];
  deliverFile?: (file: OutputFile) => void;

  async saveImage(file: OutputFile): Promise<'saved' | 'denied'> {
    if (this.isPermissionDenied) return 'denied';
    this.savedFiles.push(file);
    this.deliverFile?.(file);
    return 'saved';
  }
}

export class FakeFileSharing implements FileSharing {
  shouldDismiss = false;
  /** The files offered to the share sheet since the cache was last deleted. */
  cachedFiles: OutputFile[] = [];
  deliverFile?: (file: OutputFile) => void;

  async shareFile(file: OutputFile): Promise<'shared' | 'dismissed'> {
    this.cachedFiles.push(file);
    if (this.shouldDismiss) return 'dismissed';
    this.deliverFile?.(file);
    return 'shared';
  }

  async deleteCachedFiles(): Promise<void> {
    this.cachedFiles = [];
  }
}

export class FakeFilePicker implements FilePicker {
  /** Cancels, unless a test or the preview replaces it. */
  pickFile: FilePicker['pickFile'] = async () => null;
}
