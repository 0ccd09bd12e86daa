import type { CSSProperties, ReactElement } from 'react';
import { mapColors } from './look';
import type { ShapeProps, TextRowProps } from './marker-parts';
import { SYSTEM_FONT } from './measureText.web';

// Plain elements. react-native-web's take three times as long to mount, and the browser keeps a layer for each.

export function Shape({ style, testID, children }: ShapeProps): ReactElement {
  return (
    <div data-testid={testID} style={{ ...SHAPE, ...(style as CSSProperties) }}>
      {children}
    </div>
  );
}

export function TextRow({ style, children }: TextRowProps): ReactElement {
  return <div style={{ ...ROW, ...(style as CSSProperties), lineHeight: `${style.lineHeight}px` }}>{children}</div>;
}

/** As React Native lays out a view. */
const SHAPE: CSSProperties = {
  display: 'flex',
  flexDirection: 'column',
  boxSizing: 'border-box',
  borderStyle: 'solid',
  borderWidth: 0,
};

const ROW: CSSProperties = { fontFamily: SYSTEM_FONT, whiteSpace: 'nowrap', textShadow: `0 0 3px ${mapColors.land}` };
