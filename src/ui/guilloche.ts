interface Weave {
  petals: number;
  strands: number;
  /** The radius of the clear middle. */
  inner: number;
}

/** The woven ring of a banknote or a passport, as an SVG path in a square from -50 to 50. */
export function rosettePath({ petals, strands, inner }: Weave, pointsPerPetal = 10): string {
  const middle = (49 + inner) / 2;
  const points = petals * pointsPerPetal;
  let path = '';
  for (let strand = 0; strand < strands; strand++) {
    for (let point = 0; point < points; point++) {
      const angle = (2 * Math.PI * point) / points;
      const radius = middle + (49 - middle) * Math.cos(petals * angle + (2 * Math.PI * strand) / strands);
      path += `${point === 0 ? 'M' : 'L'}${(radius * Math.sin(angle)).toFixed(2)} ${(-radius * Math.cos(angle)).toFixed(2)}`;
    }
    path += 'Z';
  }
  return path;
}
