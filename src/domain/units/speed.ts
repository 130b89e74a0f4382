export const KMH_PER_MS = 3.6;
