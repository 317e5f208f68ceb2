import type { DateTimePickers } from '../../../api/DateTimePickers';
import { MAX_DATE, MIN_DATE } from '../../../domain/date/calendarDate';
import { ConfirmDialog } from './ConfirmDialog';
import { OptionSheet } from './OptionSheet';
import { PickerOverlay } from './PickerOverlay';
import type { ConfirmAnswer, Overlay } from './useOverlay';

/** Builds the standard overlays on top of `open`. */
export function createOverlay(
  open: Overlay['open'],
  { presentation, DatePicker, TimePicker }: DateTimePickers,
): Overlay {
  return {
    open,
    confirm: async (request) =>
      (await open<ConfirmAnswer>((close) => <ConfirmDialog {...request} onAnswer={close} />)) ??
      'cancel',
    selectOption: (request) => open((close) => <OptionSheet {...request} onClose={close} />),
    pickDate: ({ label, value, minimumDate = MIN_DATE }) =>
      open((close) => (
        <PickerOverlay
          presentation={presentation}
          label={label}
          initialValue={value < minimumDate ? minimumDate : value}
          onClose={close}
          renderPicker={(pickerProps) => (
            <DatePicker {...pickerProps} minimumDate={minimumDate} maximumDate={MAX_DATE} />
          )}
        />
      )),
    pickTime: ({ label, value }) =>
      open((close) => (
        <PickerOverlay
          presentation={presentation}
          label={label}
          initialValue={value}
          onClose={close}
          renderPicker={(pickerProps) => <TimePicker {...pickerProps} />}
        />
      )),
  };
}
