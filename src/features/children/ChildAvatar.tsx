import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Child } from '@/domain/schemas';
import { getInitial } from '@/domain/text';
import { RADII } from '@/shared/theme/metrics';
import { useTheme } from '@/shared/theme/theme-context';
import { Text } from '@/shared/ui/Text';

interface ChildAvatarProps {
  child: Pick<Child, 'name' | 'colorKey'>;
  size: 'medium' | 'large';
}

export function ChildAvatar({ child, size }: ChildAvatarProps): ReactNode {
  const { childColors } = useTheme();
  return (
    <View aria-hidden style={[styles.avatar, styles[size], { backgroundColor: childColors[child.colorKey] }]}>
      <Text variant={size === 'large' ? 'screenTitle' : 'heading'} color="white" allowFontScaling={false}>
        {getInitial(child.name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    marginVertical: 6,
    borderRadius: RADII.pill,
  },
  medium: { width: 44, height: 44 },
  large: { width: 72, height: 72 },
});
