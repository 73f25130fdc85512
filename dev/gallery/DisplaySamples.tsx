import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TEXT_STYLES, type TextVariant } from '@/shared/theme/typography';
import { Badge } from '@/shared/ui/Badge';
import { Banner } from '@/shared/ui/Banner';
import { Icon, type IconName } from '@/shared/ui/Icon';
import ICON_PATHS from '@/shared/ui/icon-paths.json';
import { NestIllustration } from '@/shared/ui/NestIllustration';
import { Text } from '@/shared/ui/Text';

export function DisplaySamples(): ReactNode {
  return (
    <>
      {(['warning', 'danger', 'dayOff'] as const).map((variant) => (
        <Banner key={variant} variant={variant} text={variant} detail="Detail" />
      ))}
      <View style={styles.row}>
        <Badge label="Badge" />
        {(Object.keys(ICON_PATHS) as IconName[]).map((name) => (
          <Icon key={name} name={name} />
        ))}
      </View>
      <View style={styles.row}>
        {(['birds', 'sleeping', 'worried', 'eggs', 'books', 'blocks'] as const).map((variant) => (
          <NestIllustration key={variant} variant={variant} width={104} />
        ))}
      </View>
      {(Object.keys(TEXT_STYLES) as TextVariant[]).map((variant) => (
        <Text key={variant} variant={variant}>
          {variant} 시간표
        </Text>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 12 },
});
