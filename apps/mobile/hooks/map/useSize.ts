import type { Size } from '@tjt/core/map/geometry';
import { useCallback, useState, type ComponentRef } from 'react';
import type { LayoutChangeEvent, View } from 'react-native';

interface Measured {
  size: Size | null;
  /** These two go on the view. */
  attach(view: ComponentRef<typeof View> | null): void;
  onLayout(event: LayoutChangeEvent): void;
}

/** A view's size, once it has one. */
export function useSize(): Measured {
  const [size, setSize] = useState<Size | null>(null);
  const measured = useCallback(({ width, height }: Size): void => {
    if (width > 0 && height > 0) setSize({ width: Math.round(width), height: Math.round(height) });
  }, []);

  // The first layout event can come several frames late while the app starts, so the view is asked at once.
  const attach = useCallback<Measured['attach']>(
    view => {
      const box = view?.getBoundingClientRect?.();
      if (box) measured(box);
    },
    [measured]
  );
  return { size, attach, onLayout: event => measured(event.nativeEvent.layout) };
}
