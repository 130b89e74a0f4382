import { View } from 'react-native';

import type { BodyPart, Garment } from '@/domain/clothing/garments';
import { formatGarments } from '@/utils/clothing/clothing-text';
import { BODY_PART_NAMES } from '@/utils/clothing/garment-names';

import { GarmentDrawing } from './garment-drawing';
import { Text } from '../ui/text';

export function BodyPartRow({ bodyPart, garments }: { bodyPart: BodyPart; garments: Garment[] }) {
  const name = BODY_PART_NAMES[bodyPart];
  return (
    <View
      accessible
      aria-label={`${name}: ${formatGarments(garments)}`}
      className="flex-row items-start px-4 py-2"
    >
      <View className="min-h-11 w-16 justify-center">
        <Text variant="label" color="muted" maxFontSizeMultiplier={1.3}>
          {name}
        </Text>
      </View>
      <View className="flex-1 gap-1">
        {garments.map((garment) => (
          <View key={garment} className="flex-row items-center gap-3">
            <GarmentDrawing garment={garment} />
            <Text className="flex-1">{formatGarments([garment])}</Text>
          </View>
        ))}
      </View>
    </View>
  );
}
