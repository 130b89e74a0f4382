import { compact, intersection } from 'es-toolkit';

import type { ClothingPlan } from '@/domain/clothing/clothing-plan';
import { BODY_PARTS, type Garment, GARMENTS_BY_BODY_PART } from '@/domain/clothing/garments';
import { useUnits } from '@/hooks/units/use-units';
import {
  describeLayerChange,
  describeWaterproofReason,
  formatGarments,
} from '@/utils/clothing/clothing-text';

import { BodyPartRow } from './body-part-row';
import { ListGroup } from '../ui/list-group';
import { ListRow } from '../ui/list-row';
import { Section } from '../ui/section';

export function ClothingSection({ plan }: { plan: ClothingPlan }) {
  const units = useUnits();
  const { wornAtStart, carried, layerChanges, needsLights } = plan;
  const hasRoadAdvice = carried.length > 0 || layerChanges.length > 0 || needsLights;
  return (
    <Section title="What to wear">
      <ListGroup>
        {BODY_PARTS.map((bodyPart) => (
          <BodyPartRow
            key={bodyPart}
            bodyPart={bodyPart}
            garments={intersection<Garment>(GARMENTS_BY_BODY_PART[bodyPart], wornAtStart)}
          />
        ))}
      </ListGroup>
      {hasRoadAdvice && (
        <ListGroup>
          {carried.length > 0 && (
            <ListRow
              icon="carry"
              title="Carry"
              subtitle={compact([
                formatGarments(carried),
                describeWaterproofReason(plan, units),
              ]).join('. ')}
            />
          )}
          {needsLights && (
            <ListRow icon="lights" title="Take lights" subtitle="You’ll be riding in the dark." />
          )}
          {layerChanges.map((change) => {
            const { title, detail } = describeLayerChange(change, units);
            return (
              <ListRow key={change.atM} icon={change.action} title={title} subtitle={detail} />
            );
          })}
        </ListGroup>
      )}
    </Section>
  );
}
