export function createSvg(width: number, height: number, children: string): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${width} ${height}">${children}</svg>`;
}

interface Bounds {
  x?: number;
  y?: number;
  width: number;
  height?: number;
}

/** Returns an element that draws the document `svg` within the bounds, square by default. */
export function embedSvg(svg: string, { x = 0, y = 0, width, height = width }: Bounds): string {
  return svg.replace(/<svg([^>]*)>/, (_tag, attributes: string) => {
    const otherAttributes = attributes.replace(/\s(width|height)="[^"]*"/g, '');
    return `<svg x="${x}" y="${y}" width="${width}" height="${height}"${otherAttributes}>`;
  });
}

/** Returns a square document of `canvasSize` with `svg` in its center, scaled to `contentSize`. */
export function centerSvg(svg: string, contentSize: number, canvasSize: number): string {
  const offset = (canvasSize - contentSize) / 2;
  return createSvg(
    canvasSize,
    canvasSize,
    embedSvg(svg, { x: offset, y: offset, width: contentSize }),
  );
}
