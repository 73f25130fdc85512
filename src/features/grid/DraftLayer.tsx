import { useNavigationState } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { BlockDraft } from '@/domain/drafts';
import type { RootStackParamList } from '@/shared/navigation';
import { RADII } from '@/shared/theme/metrics';
import { useTheme } from '@/shared/theme/theme-context';
import { getVerticalFrame, type GridGeometry } from './grid-geometry';

/** A draft exists only as the open editor's route parameter, so closing the editor removes it. */
function useOpenDraft(): BlockDraft | undefined {
  return useNavigationState((state) => {
    const params = state.routes.find((route) => route.name === 'BlockEditor')?.params as
      RootStackParamList['BlockEditor'] | undefined;
    return params && 'draft' in params ? params.draft : undefined;
  });
}

export function DraftLayer({ geometry: { columns, dayRange } }: { geometry: GridGeometry }): ReactNode {
  const { colors } = useTheme();
  const draft = useOpenDraft();
  const column = columns.find(({ weekday }) => weekday === draft?.weekday);
  if (!draft || !column) return null;

  const frame = { ...getVerticalFrame(draft, dayRange), left: column.left, width: column.width };
  return (
    <View
      testID="draft-block"
      style={[styles.draft, frame, { backgroundColor: colors.accentSurface, borderColor: colors.accentText }]}
    />
  );
}

const styles = StyleSheet.create({
  draft: {
    position: 'absolute',
    borderWidth: 2,
    borderStyle: 'dashed',
    borderRadius: RADII.block,
    pointerEvents: 'none',
  },
});
