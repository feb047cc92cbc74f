function createElement<Tag extends keyof HTMLElementTagNameMap>(
  tag: Tag,
  properties: Partial<HTMLElementTagNameMap[Tag]>,
) {
  return Object.assign(document.createElement(tag), properties);
}

/** Stands in for a phone's system UI. `actions` maps button labels to handlers. Resolves on close. */
export function showSystemSheet(
  title: string,
  text: string,
  actions: Record<string, () => void> = {},
): Promise<void> {
  const form = createElement('form', { method: 'dialog' });
  for (const [label, onclick] of Object.entries({ ...actions, Close: null })) {
    form.append(createElement('button', { textContent: label, onclick }));
  }

  const dialog = createElement('dialog', { className: 'system-sheet', ariaLabel: title });
  dialog.append(
    createElement('h2', { textContent: title }),
    createElement('p', { textContent: text }),
    form,
  );
  document.body.append(dialog);
  dialog.showModal();

  return new Promise((resolve) => {
    dialog.addEventListener('close', () => {
      dialog.remove();
      resolve();
    });
  });
}
