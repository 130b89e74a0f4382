import { Text } from '../ui/text';

/** Strava's brand rules prescribe this wording. */
export function StravaCredit() {
  return (
    <Text variant="small" color="muted" className="text-center">
      Powered by Strava
    </Text>
  );
}
