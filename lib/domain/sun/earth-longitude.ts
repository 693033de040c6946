/** `amplitude` is in 1e-8 radians, `phase` in radians and `frequency` in radians per Julian millennium. */
interface PeriodicTerm {
  amplitude: number;
  phase: number;
  frequency: number;
}

// The largest terms of the VSOP87D series for the Earth's longitude (Bretagnon and Francou, 1988).
const L0_TERMS: PeriodicTerm[] = [
  { amplitude: 3341656, phase: 4.6692568, frequency: 6283.07585 },
  { amplitude: 34894, phase: 4.6261, frequency: 12566.1517 },
  { amplitude: 3497, phase: 2.7441, frequency: 5753.3849 },
  { amplitude: 3418, phase: 2.8289, frequency: 3.5231 },
  { amplitude: 3136, phase: 3.6277, frequency: 77713.7715 },
  { amplitude: 2676, phase: 4.4181, frequency: 7860.4194 },
  { amplitude: 2343, phase: 6.1352, frequency: 3930.2097 },
  { amplitude: 1324, phase: 0.7425, frequency: 11506.7698 },
  { amplitude: 1273, phase: 2.0371, frequency: 529.691 },
  { amplitude: 1199, phase: 1.1096, frequency: 1577.3435 },
  { amplitude: 990, phase: 5.233, frequency: 5884.927 },
  { amplitude: 902, phase: 2.045, frequency: 26.298 },
  { amplitude: 857, phase: 3.508, frequency: 398.149 },
  { amplitude: 780, phase: 1.179, frequency: 5223.694 },
  { amplitude: 753, phase: 2.533, frequency: 5507.553 },
  { amplitude: 505, phase: 4.583, frequency: 18849.228 },
  { amplitude: 492, phase: 4.205, frequency: 775.523 },
  { amplitude: 357, phase: 2.92, frequency: 0.067 },
  { amplitude: 317, phase: 5.849, frequency: 11790.629 },
  { amplitude: 284, phase: 1.899, frequency: 796.298 },
  { amplitude: 271, phase: 0.315, frequency: 10977.079 },
];
const L1_TERMS: PeriodicTerm[] = [
  { amplitude: 206059, phase: 2.678235, frequency: 6283.07585 },
  { amplitude: 4303, phase: 2.6351, frequency: 12566.1517 },
];
const L2_TERMS: PeriodicTerm[] = [{ amplitude: 8720, phase: 1.0721, frequency: 6283.0758 }];

function sumTerms(terms: PeriodicTerm[], millennia: number): number {
  let sum = 0;
  for (const { amplitude, phase, frequency } of terms) sum += amplitude * Math.cos(phase + frequency * millennia);
  return sum;
}

/** The Earth's heliocentric longitude in radians, at `millennia` of Terrestrial Time after J2000. */
export function computeEarthLongitude(millennia: number): number {
  const l0 = 175347046 + sumTerms(L0_TERMS, millennia);
  const l1 = 628331966747 + sumTerms(L1_TERMS, millennia);
  const l2 = 52919 + sumTerms(L2_TERMS, millennia);
  return (l0 + (l1 + l2 * millennia) * millennia) * 1e-8;
}
