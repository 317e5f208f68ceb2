import Clock from 'lucide-react-native/icons/clock';
import { useState, type ReactElement } from 'react';
import { expiringWindowSchema } from '../../domain/settings/settingsSchema';
import { selectSettings } from '../../store/selectors';
import { setExpiringWindow } from '../../store/settings/settingsActions';
import { Button } from '../common/Button';
import { Chip } from '../common/Chip';
import { ChipRow } from '../common/ChipRow';
import { ListRow } from '../common/ListRow';
import { useOverlay } from '../common/overlay/useOverlay';
import { Sheet } from '../common/Sheet';
import { TextField } from '../common/TextField';
import { useAppDispatch, useAppSelector } from '../hook/storeHooks';
import { useToastAction } from '../hook/useAction';

const DAY_PRESETS = ['7', '14', '30', '60', '90'];

interface SheetProps {
  initialDays: number;
  onClose(dayCount?: number): void;
}

function ExpiringWindowSheet({ initialDays, onClose }: SheetProps): ReactElement {
  const [text, setText] = useState(String(initialDays));
  const [isSubmitted, setIsSubmitted] = useState(false);
  const { value, error } = expiringWindowSchema.validate(text);
  return (
    <Sheet
      title="Expiring window"
      subtitle="A credential shows as Expiring this many days before its date."
      onClose={() => onClose()}
      footer={
        <Button label="Save" onPress={() => (error ? setIsSubmitted(true) : onClose(value))} />
      }
    >
      <TextField
        label="Days"
        inputMode="numeric"
        value={text}
        onChangeText={setText}
        errorMessage={isSubmitted ? error?.message : null}
      />
      <ChipRow>
        {DAY_PRESETS.map((preset) => (
          <Chip
            key={preset}
            label={preset}
            accessibilityLabel={`${preset} days`}
            isSelected={preset === text}
            onPress={() => setText(preset)}
          />
        ))}
      </ChipRow>
    </Sheet>
  );
}

export function ExpiringWindowRow(): ReactElement {
  const dispatch = useAppDispatch();
  const runAction = useToastAction();
  const { open } = useOverlay();
  const { expiringWindowDays } = useAppSelector(selectSettings);

  async function changeWindow(): Promise<void> {
    const dayCount = await open<number>((close) => (
      <ExpiringWindowSheet initialDays={expiringWindowDays} onClose={close} />
    ));
    if (dayCount !== undefined) await dispatch(setExpiringWindow(dayCount));
  }

  return (
    <ListRow
      icon={Clock}
      title="Expiring window"
      value={`${expiringWindowDays} days`}
      onPress={() => runAction(changeWindow)}
    />
  );
}
