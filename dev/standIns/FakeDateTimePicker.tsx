import type { ReactElement } from 'react';
import { createPortal } from 'react-dom';
import type { DateTimePickerProps } from '@/adapters/dateTimePicker/types';

function openDialog(dialog: HTMLDialogElement | null): void {
  dialog?.showModal();
}

export function FakeDateTimePicker(props: DateTimePickerProps): ReactElement | null {
  if (!props.isVisible) return null;

  return createPortal(
    // React bubbles a portal's events to the field that opened the picker.
    <dialog
      ref={openDialog}
      className="system-dialog"
      onCancel={props.onCancel}
      onClick={(event) => event.stopPropagation()}
    >
      <form
        onSubmit={(event) => {
          event.preventDefault();
          props.onConfirm(String(new FormData(event.currentTarget).get('selection')));
        }}
      >
        <input
          required
          name="selection"
          data-testid="date-time-picker"
          type={props.mode}
          defaultValue={props.value}
          min={props.minimumDate}
          max={props.maximumDate}
        />
        <button type="submit">{props.confirmLabel}</button>
        <button type="button" onClick={props.onCancel}>
          {props.cancelLabel}
        </button>
      </form>
    </dialog>,
    document.body,
  );
}
