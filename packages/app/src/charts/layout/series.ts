export interface ChartPoint {
  /** An IST day number. */
  x: number;
  /** Paise. */
  y: number;
}

/** Reduces `points` to at most `maxPointCount`, keeping both ends and each bucket's lowest and highest point. */
export function downsampleSeries(points: readonly ChartPoint[], maxPointCount: number): readonly ChartPoint[] {
  if (points.length <= maxPointCount) return points;
  const bucketSize = Math.ceil(points.length / Math.max(1, Math.floor(maxPointCount / 2) - 1));
  const keptPoints = new Set([points[0], points.at(-1)]);
  for (let start = 0; start < points.length; start += bucketSize) {
    const bucket = points.slice(start, start + bucketSize);
    keptPoints.add(bucket.reduce((lowest, point) => (point.y < lowest.y ? point : lowest)));
    keptPoints.add(bucket.reduce((highest, point) => (point.y > highest.y ? point : highest)));
  }
  return points.filter((point) => keptPoints.has(point));
}
