import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { SafeAreaFrameContext, SafeAreaInsetsContext } from 'react-native-safe-area-context';

const MAX_UNFRAMED_WIDTH = 500;
const PHONE_SIZE = { width: 390, height: 844 };
const PHONE_MARGIN = 16;
const PHONE_INSETS = { top: 47, right: 0, bottom: 34, left: 0 };
const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

/** Fills a narrow window with `children`. In a wide one, shows them in a phone-sized frame beside `panel`. */
export function PhoneFrame({ panel, children }: { panel: ReactNode; children: ReactNode }): ReactNode {
  const { width, height } = useWindowDimensions();
  const isFramed = width > MAX_UNFRAMED_WIDTH && new URLSearchParams(location.search).get('frame') !== 'none';
  const size = isFramed
    ? { width: PHONE_SIZE.width, height: Math.min(PHONE_SIZE.height, height - 2 * PHONE_MARGIN) }
    : { width, height };
  return (
    <>
      <main className={isFramed ? 'phone framed' : 'phone'} style={size}>
        <SafeAreaFrameContext value={{ x: 0, y: 0, ...size }}>
          <SafeAreaInsetsContext value={isFramed ? PHONE_INSETS : NO_INSETS}>{children}</SafeAreaInsetsContext>
        </SafeAreaFrameContext>
      </main>
      {isFramed && panel}
    </>
  );
}
