const MAX_WIDTH = 64;

/** The longest round distance, 1, 2 or 5 times a power of ten, that a scale bar has room for, and its width. */
export function scaleBar(metresPerPoint: number): { text: string; width: number } {
  const most = MAX_WIDTH * metresPerPoint;
  const power = 10 ** Math.floor(Math.log10(most));
  const metres = power * ([5, 2].find(factor => factor * power <= most) ?? 1);
  return { text: metres < 1000 ? `${metres} m` : `${metres / 1000} km`, width: metres / metresPerPoint };
}
