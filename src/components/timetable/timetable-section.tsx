import { useState } from 'react';

import type { Route } from '@/domain/library/route';
import type { RouteDetail } from '@/domain/route-detail/compute-route-detail';

import { StopSheet } from './stop-sheet';
import { TimetableEntry } from './timetable-entry';
import { Chip } from '../ui/chip';
import { ListGroup } from '../ui/list-group';
import { Section } from '../ui/section';

export function TimetableSection({ route, detail }: { route: Route; detail: RouteDetail }) {
  const [sheet, setSheet] = useState<{ stopId: string | null } | null>(null);
  return (
    <Section
      title="Timetable"
      action={<Chip icon="add" label="Add stop" onPress={() => setSheet({ stopId: null })} />}
      footnote={
        route.plannedStops.length === 0
          ? 'Stopping for a coffee, a day at work or a sleep? Add it, and the weather after it moves too.'
          : undefined
      }
    >
      <ListGroup>
        {detail.timetable.map((row, index) => (
          <TimetableEntry
            key={index}
            row={row}
            verdict={detail.verdict}
            onEdit={(stopId) => setSheet({ stopId })}
          />
        ))}
      </ListGroup>
      {sheet && (
        <StopSheet
          route={route}
          turnM={detail.turnM}
          stopId={sheet.stopId}
          onClose={() => setSheet(null)}
        />
      )}
    </Section>
  );
}
