import type { ReactNode } from 'react';
import type { Child } from '@/domain/schemas';
import { Chip } from '@/shared/ui/Chip';
import { ColorDot } from '@/shared/ui/ColorDot';

interface ChildChipsProps {
  options: Child[];
  selectedId: string | null;
  onSelect: (childId: string) => void;
}

export function ChildChips({ options, selectedId, onSelect }: ChildChipsProps): ReactNode {
  return options.map((child) => (
    <Chip
      key={child.id}
      label={child.name}
      leading={<ColorDot colorKey={child.colorKey} hasRing={child.id === selectedId} />}
      isSelected={child.id === selectedId}
      onPress={() => onSelect(child.id)}
    />
  ));
}
