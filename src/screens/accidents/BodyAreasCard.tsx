import { useState } from 'react';
import { useController } from 'react-hook-form';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { MultiChoiceChips } from '@/components/ChoiceChips';
import { Column } from '@/components/layout/Stack';
import { Dialog } from '@/components/overlay/Dialog';
import { Text } from '@/components/Text';
import { BODY_AREA_KEYS, BODY_AREAS, formatBodyAreas, type BodyRegion } from '@/domain/accident/bodyAreas';
import { colors } from '@/styles/tokens';
import type { BodyArea } from '@/types/api';

import { BodyMap } from './BodyMap';
import type { AccidentControl } from './useAccidentForm';

const REGIONS: { region: BodyRegion; label: string }[] = [
  { region: 'head', label: 'Head and neck' },
  { region: 'torso', label: 'Body' },
  { region: 'arms', label: 'Arms and hands' },
  { region: 'legs', label: 'Legs and feet' },
];

function listAreaOptions(region: BodyRegion) {
  const regionAreas = BODY_AREA_KEYS.filter((area) => BODY_AREAS[area].region === region);
  return regionAreas.map((value) => ({ value, label: BODY_AREAS[value].label }));
}

export function BodyAreasCard({ control }: { control: AccidentControl }) {
  const {
    field: { value: areas, onChange },
  } = useController({ control, name: 'bodyAreas' });
  const [isListOpen, setIsListOpen] = useState(false);
  const closeList = () => setIsListOpen(false);

  function toggleArea(toggledArea: BodyArea) {
    onChange(areas.includes(toggledArea) ? areas.filter((area) => area !== toggledArea) : [...areas, toggledArea]);
  }

  return (
    <Card title="Where on the body?">
      <BodyMap areas={areas} onToggleArea={toggleArea} />
      <Text
        variant={areas.length > 0 ? 'label' : 'bodySmall'}
        color={areas.length > 0 ? colors.danger : colors.textMuted}
        align="center"
        aria-live="polite"
      >
        {formatBodyAreas(areas) || 'Tap to mark, and again to clear.'}
      </Text>
      <Button label="Choose from a list" icon="list" variant="soft" onPress={() => setIsListOpen(true)} />
      {isListOpen && (
        <Dialog
          title="Where on the body?"
          subtitle="Left and right are the child’s own."
          width="wide"
          onClose={closeList}
          footer={<Button label="Done" size="large" onPress={closeList} />}
        >
          {REGIONS.map(({ region, label }) => (
            <Column key={region} gap="xs">
              <Text variant="eyebrow">{label}</Text>
              <MultiChoiceChips label={label} options={listAreaOptions(region)} values={areas} onChange={onChange} />
            </Column>
          ))}
        </Dialog>
      )}
    </Card>
  );
}
