/**
 * react-native-web renders a Modal as an ARIA dialog, which needs a name, and
 * react-native-modal-selector passes no props to its Modal. A native modal needs no name.
 */
export function labelModalsByHeading(): void {
  new MutationObserver(() => {
    document.querySelectorAll('[role="dialog"]:not([aria-label])').forEach((dialog) => {
      dialog.ariaLabel = dialog.querySelector('[role="heading"]')?.textContent ?? null;
    });
  }).observe(document.body, { subtree: true, attributeFilter: ['role'] });
}
