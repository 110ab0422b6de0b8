interface SystemDialogOptions {
  message: string;
  buttonLabels: string[];
}

/** Stands in for a sheet that the operating system shows. Resolves to the pressed label, or '' after Escape. */
export function showSystemDialog({ message, buttonLabels }: SystemDialogOptions): Promise<string> {
  const dialog = Object.assign(document.createElement('dialog'), { className: 'system-dialog' });
  dialog.append(
    Object.assign(document.createElement('p'), { textContent: message }),
    ...buttonLabels.map((label) =>
      Object.assign(document.createElement('button'), { textContent: label, onclick: () => dialog.close(label) }),
    ),
  );
  document.body.append(dialog);
  dialog.showModal();

  return new Promise((resolve) => {
    dialog.onclose = () => {
      dialog.remove();
      resolve(dialog.returnValue);
    };
  });
}
