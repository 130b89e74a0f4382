import type { RidingHours, TimeWindow } from '@/domain/schedule/riding-hours';

import { TimeWindowEditor } from './time-window-editor';
import { TIME_WINDOW_PRESETS } from './time-window-presets';
import { useSaveSettings } from '../settings/use-save-settings';
import { ListGroup } from '../ui/list-group';
import { Screen } from '../ui/screen';
import { Section } from '../ui/section';
import { SwitchRow } from '../ui/switch-row';
import { Text } from '../ui/text';

const DAY_GROUPS = [
  {
    key: 'weekdays',
    title: 'Monday to Friday',
    switchTitle: 'Set weekday hours',
    initialWindow: TIME_WINDOW_PRESETS.Evening,
  },
  {
    key: 'weekends',
    title: 'Saturday and Sunday',
    switchTitle: 'Set weekend hours',
    initialWindow: TIME_WINDOW_PRESETS.Daytime,
  },
] as const;

export function RidingHoursScreen() {
  const { settings, saveSettings } = useSaveSettings();
  const saveTimeWindow = (key: keyof RidingHours, timeWindow: TimeWindow | null) =>
    saveSettings({ ridingHours: { ...settings.ridingHours, [key]: timeWindow } });

  return (
    <Screen>
      <Text color="muted">
        Say when you’re free, and Ridevane suggests only rides that start and finish in that time.
        You can still check any other start.
      </Text>
      {DAY_GROUPS.map(({ key, title, switchTitle, initialWindow }) => {
        const timeWindow = settings.ridingHours[key];
        return (
          <Section key={key} title={title}>
            <ListGroup>
              <SwitchRow
                icon="clock"
                title={switchTitle}
                subtitle={timeWindow ? undefined : 'Free at any time'}
                value={timeWindow !== null}
                onChange={(isLimited) => saveTimeWindow(key, isLimited ? initialWindow : null)}
              />
              {timeWindow && (
                <TimeWindowEditor
                  timeWindow={timeWindow}
                  onChange={(nextWindow) => saveTimeWindow(key, nextWindow)}
                />
              )}
            </ListGroup>
          </Section>
        );
      })}
    </Screen>
  );
}
