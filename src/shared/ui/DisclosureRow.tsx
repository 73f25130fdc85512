import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { ListRow } from './ListRow';
import { ScrollTarget } from './SheetScrollView';

interface DisclosureRowProps {
  label: string;
  value?: string;
  icon?: IconName;
  isExpanded: boolean;
  isDisabled?: boolean;
  onToggle: () => void;
  children: ReactNode;
}

/** A row that shows `children` below itself while it is expanded. */
export function DisclosureRow({ isExpanded, onToggle, children, ...rowProps }: DisclosureRowProps): ReactNode {
  return (
    <View>
      <ListRow
        {...rowProps}
        aria-expanded={isExpanded}
        onPress={onToggle}
        trailing={<Icon name={isExpanded ? 'chevronUp' : 'chevronDown'} size={20} color="textSecondary" />}
      />
      {isExpanded && <ScrollTarget style={styles.content}>{children}</ScrollTarget>}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: 8, paddingBottom: 12 },
});
