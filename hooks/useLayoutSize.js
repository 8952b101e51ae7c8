import { useCallback, useState } from 'react';

/** Returns `[size, onLayout]`. `size` is null until the view has a positive width and height. */
export function useLayoutSize() {
  const [size, setSize] = useState(null);
  const handleLayout = useCallback(({ nativeEvent: { layout } }) => {
    const { width, height } = layout;
    if (width <= 0 || height <= 0) return;
    setSize((previous) =>
      previous?.width === width && previous?.height === height ? previous : { width, height },
    );
  }, []);
  return [size, handleLayout];
}
