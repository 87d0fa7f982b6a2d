/** Both bounds are inclusive. */
export const PROBE_CHECK_LIMITS = {
  iced: { minC: -1, maxC: 1 },
  boiling: { minC: 99, maxC: 101 },
};

function isWithinLimits(valueC, { minC, maxC }) {
  return typeof valueC === 'number' && valueC >= minC && valueC <= maxC;
}

/** Judges the `details` of a probe check. A missing value is out of range. */
export function getProbeCheckVerdict({ icedValueC, boilingValueC }) {
  const isIcedInRange = isWithinLimits(icedValueC, PROBE_CHECK_LIMITS.iced);
  const isBoilingInRange = isWithinLimits(boilingValueC, PROBE_CHECK_LIMITS.boiling);
  return { isIcedInRange, isBoilingInRange, isAccurate: isIcedInRange && isBoilingInRange };
}
