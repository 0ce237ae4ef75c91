import type { ReactNode } from 'react';
import { colors, radii } from '@/theme/tokens';

const PHONE_SIZE = { width: 390, height: 844 };
const MAX_UNFRAMED_WIDTH = 600;

export function isPhoneFrameNeeded(): boolean {
  return window.innerWidth > MAX_UNFRAMED_WIDTH;
}

/** Loads the preview again in a phone-sized iframe, which the app measures as its window. */
export function PhoneFrame(): ReactNode {
  return (
    <main
      style={{
        flex: 1,
        display: 'flex',
        alignItems: 'center',
        justifyContent: 'center',
        padding: 16,
        background: colors.surfaceRaised,
      }}
    >
      <iframe
        title="Muras"
        src={location.href}
        style={{
          ...PHONE_SIZE,
          flexShrink: 0,
          maxHeight: '100%',
          border: 0,
          borderRadius: radii.card,
          outline: `1px solid ${colors.borderStrong}`,
          background: colors.background,
        }}
      />
    </main>
  );
}
