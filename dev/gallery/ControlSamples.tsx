import { useState, type ReactNode } from 'react';
import { CHILD_COLOR_KEYS, type ChildColorKey } from '@/domain/palette';
import { TimeRangeField } from '@/shared/components/TimeRangeField';
import { useTheme } from '@/shared/theme/theme-context';
import { Button } from '@/shared/ui/Button';
import { Card } from '@/shared/ui/Card';
import { Chip, ChipGroup } from '@/shared/ui/Chip';
import { ColorDot } from '@/shared/ui/ColorDot';
import { ColorPicker } from '@/shared/ui/ColorPicker';
import { useDialog } from '@/shared/ui/DialogProvider';
import { DisclosureRow } from '@/shared/ui/DisclosureRow';
import { IconButton } from '@/shared/ui/IconButton';
import { ListRow } from '@/shared/ui/ListRow';
import { SegmentedControl } from '@/shared/ui/SegmentedControl';
import { SwitchRow } from '@/shared/ui/SwitchRow';
import { TextField, TextFieldRow } from '@/shared/ui/TextField';
import { useToast } from '@/shared/ui/ToastProvider';
import { parseTimeRange } from '@dev/fixtures/builders';

const BUTTON_VARIANTS = ['primary', 'secondary', 'danger', 'dangerSecondary', 'text', 'dangerText'] as const;
const SEGMENTS = [
  { value: true, label: 'On' },
  { value: false, label: 'Off' },
];

export function ControlSamples(): ReactNode {
  const { colors, childColors, subjectFills, subjectTexts } = useTheme();
  const { showToast } = useToast();
  const showDialog = useDialog();
  const [isOn, setIsOn] = useState(true);
  const [text, setText] = useState('');
  const [colorKey, setColorKey] = useState<ChildColorKey>('coral');
  const [range, setRange] = useState(parseTimeRange('14:00-14:50'));
  const toggleState = (): void => setIsOn(!isOn);
  const openToast = (): void => showToast({ text: 'Toast', action: { label: 'Toggle', onPress: toggleState } });
  const openDialog = (): void =>
    void showDialog({
      title: 'Dialog',
      message: 'Message',
      items: [{ text: 'Item', detail: 'Detail' }],
      confirmLabel: 'Delete',
      isDestructive: true,
    });

  return (
    <>
      {BUTTON_VARIANTS.map((variant) => (
        <Button key={variant} variant={variant} label={variant} onPress={openToast} />
      ))}
      <Button size="small" icon="edit" label="Small, disabled" isDisabled onPress={openToast} />
      <Button label="Busy" isBusy onPress={openToast} />
      <ChipGroup>
        <Chip label="Chip" isSelected={isOn} onPress={toggleState} />
        <Chip label="Child" leading={<ColorDot colorKey={colorKey} />} isSelected={!isOn} onPress={toggleState} />
        <Chip
          label="Subject"
          tint={{ fill: subjectFills.blue, text: subjectTexts.blue }}
          isSelected={isOn}
          onPress={toggleState}
        />
        <IconButton icon="add" variant="accent" label="Show a toast" onPress={openToast} />
        <IconButton icon="more" label="Show a dialog" onPress={openDialog} />
      </ChipGroup>
      <SegmentedControl label="Segments" options={SEGMENTS} value={isOn} onChange={setIsOn} />
      <Card>
        <SwitchRow label="Switch" description="Description" isOn={isOn} onChange={setIsOn} />
        <ListRow label="Row" value="Opens a dialog" onPress={openDialog} />
        <DisclosureRow icon="bell" label="Disclosure" isExpanded={isOn} onToggle={toggleState}>
          <TextFieldRow icon="note" label="Text row" value={text} onChangeText={setText} />
        </DisclosureRow>
      </Card>
      <TextField
        label="Text field"
        value={text}
        error={text === '' ? 'Field error' : undefined}
        onChangeText={setText}
      />
      <TimeRangeField
        labels={{ startMin: 'Start', endMin: 'End' }}
        range={range}
        minDurationMin={10}
        onChange={(edge, minute) => setRange({ ...range, [edge]: minute })}
      />
      <ColorPicker
        colorKeys={CHILD_COLOR_KEYS}
        fills={childColors}
        checkColor={colors.white}
        value={colorKey}
        onChange={setColorKey}
      />
    </>
  );
}
