import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { HostInstance } from 'react-native';
import { EXPORT_SIZE_PX } from '@/domain/export/export-geometry';
import type { ExportLayout } from '@/domain/export/export-layout';
import type { OutputFile } from '@/services/device-services';
import { useServices } from '@/services/services-context';
import { useExclusiveTask } from '@/shared/hooks/use-exclusive-task';
import { useToast } from '@/shared/ui/ToastProvider';
import type { CaptureViewProps } from './CaptureView';

export type ExportDestination = 'photos' | 'share';

interface ExportJob extends CaptureViewProps {
  destination: ExportDestination;
}

interface ImageExport {
  /** While it is set, the caller must render a `CaptureView` with its `layout` and `onReady`. */
  job: ExportJob | null;
  startExport: (destination: ExportDestination) => void;
}

export function useImageExport(layout: ExportLayout, fileName: string): ImageExport {
  const { t } = useTranslation();
  const { imageCapture, photoLibrary, fileSharing } = useServices();
  const { showToast } = useToast();
  const runExclusiveTask = useExclusiveTask();
  const [job, setJob] = useState<ExportJob | null>(null);

  async function saveToPhotos(file: OutputFile): Promise<void> {
    if ((await photoLibrary.saveImage(file)) === 'saved') showToast({ text: t('exportSheet.saved') });
    else showToast({ text: t('exportSheet.photosDenied'), detail: t('exportSheet.photosDeniedDetail') });
  }

  async function shareImage(file: OutputFile): Promise<void> {
    if ((await fileSharing.shareFile(file)) === 'shared') showToast({ text: t('exportSheet.shared') });
  }

  async function exportImage(destination: ExportDestination): Promise<void> {
    const view = await new Promise<HostInstance>((resolve) => setJob({ destination, layout, onReady: resolve }));
    const content = await imageCapture.capturePng(view, EXPORT_SIZE_PX);
    const deliverFile = destination === 'photos' ? saveToPhotos : shareImage;
    await deliverFile({ name: fileName, mimeType: 'image/png', content, encoding: 'base64' });
  }

  function startExport(destination: ExportDestination): void {
    void runExclusiveTask(() =>
      exportImage(destination)
        .catch(() => showToast({ text: t('exportSheet.failed') }))
        .finally(() => setJob(null)),
    );
  }

  return { job, startExport };
}
