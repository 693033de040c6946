export interface LabelBox {
  center: number;
  width: number;
}

/** The left edges that keep `labels`, given in ascending order, near their centers, apart, and within `totalWidth`. */
export function spreadLabels(labels: LabelBox[], totalWidth: number): number[] {
  const leftEdges: number[] = [];
  let minLeft = 0;
  for (const { center, width } of labels) {
    const left = Math.max(center - width / 2, minLeft);
    leftEdges.push(left);
    minLeft = left + width;
  }

  let maxRight = totalWidth;
  for (let index = labels.length - 1; index >= 0; index--) {
    leftEdges[index] = Math.min(leftEdges[index], maxRight - labels[index].width);
    maxRight = leftEdges[index];
  }
  return leftEdges;
}
