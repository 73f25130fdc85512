import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { findById, getById } from '@/domain/collections';
import { listBlocksOfTimetables, listFamilyTimetables, selectExportContent } from '@/domain/export/export-content';
import { layOutExportSheet, type ExportLayout } from '@/domain/export/export-layout';
import { createExportFileName } from '@/domain/export/file-name';
import { useToday } from '@/shared/hooks/ClockProvider';
import { useFormatters } from '@/shared/i18n/FormattersProvider';
import { joinParts } from '@/shared/i18n/join-parts';
import { useAppData } from '@/store/store-context';
import type { ExportOptionsProps } from './ExportOptions';

interface ExportSheetState {
  layout: ExportLayout;
  fileName: string;
  /** The text alternative of the preview. */
  description: string;
  options: ExportOptionsProps;
}

/** Holds the child and whole-family options, and derives the sheet from them. */
export function useExportSheet(timetableId: string, initialChildId: string | null): ExportSheetState {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const today = useToday();
  const appData = useAppData((data) => data);
  const [requestedChildId, setRequestedChildId] = useState(initialChildId);
  const [isFamilyRequested, setIsFamilyRequested] = useState(false);

  const timetable = getById(appData.timetables, timetableId);
  const familyTimetables = listFamilyTimetables(appData.timetables, timetable, today);
  const isWholeFamily = isFamilyRequested && familyTimetables.length > 0;
  const timetables = isWholeFamily ? familyTimetables : [timetable];

  const childIds = new Set(listBlocksOfTimetables(appData.blocks, timetables).map((block) => block.childId));
  const childOptions = appData.children.filter(({ id }) => childIds.has(id) || id === initialChildId);
  const child = findById(childOptions, requestedChildId);
  const childId = child?.id ?? null;

  const combinedTitle = child ? t('timetables.defaultName', { name: child.name }) : t('exportSheet.familyTitle');
  const title = isWholeFamily ? combinedTitle : timetable.name;
  const content = selectExportContent(appData, timetables, childId);
  const formatPickup = (name: string): string => t('exportSheet.pickup', { name });
  const descriptionParts = [
    t('exportSheet.preview', { title }),
    ...content.children.map(({ name }) => name),
    t('common.classCount', { count: content.blocks.length }),
  ];

  function setWholeFamily(isOn: boolean): void {
    setIsFamilyRequested(isOn);
    setRequestedChildId(null);
  }

  return {
    layout: layOutExportSheet(title, content, { ...formatters, formatPickup }),
    fileName: createExportFileName(title, child?.name),
    description: joinParts(descriptionParts, ', '),
    options: {
      childOptions,
      childId,
      onSelectChild: setRequestedChildId,
      familyTimetableCount: familyTimetables.length,
      isWholeFamily,
      onChangeWholeFamily: setWholeFamily,
    },
  };
}
