import { screen } from '@testing-library/react-native';

/** Waits for a verdict that has `score`, or any score without that argument. */
export function findScore(score?: number) {
  const label = score === undefined ? /^Ride Score / : new RegExp(`^Ride Score ${score} `);
  return screen.findByLabelText(label);
}
