/** For a query whose result is large and cheap to recompute, and whose failure is a defect. */
export const CALCULATION_OPTIONS = { gcTime: 0, structuralSharing: false, throwOnError: true };
