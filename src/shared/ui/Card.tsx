import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADII } from '@/shared/theme/metrics';
import { useTheme } from '@/shared/theme/theme-context';

/** Stacks its children with a hairline between each two. */
export function RowGroup({ children }: { children: ReactNode }): ReactNode {
  const { colors } = useTheme();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <View style={[styles.divider, { backgroundColor: colors.border }]} />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

interface CardProps {
  /** `cardSurface` is not distinct from a sheet's background in the dark scheme. */
  surface?: 'cardSurface' | 'fieldSurface';
  children: ReactNode;
}

export function Card({ surface = 'cardSurface', children }: CardProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={[styles.card, { backgroundColor: colors[surface] }]}>
      <RowGroup>{children}</RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 16, borderRadius: RADII.card },
  divider: { height: 1 },
});
