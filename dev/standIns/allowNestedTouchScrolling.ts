/**
 * On a phone, a drag on a disabled scroll view scrolls its ancestor. React Native Web blocks that drag with
 * `touch-action: none`, so the preview overrides the property.
 */
export function allowNestedTouchScrolling(): void {
  const style = document.createElement('style');
  style.textContent = '[data-testid="disabled-scroll-area"] { touch-action: auto; }';
  document.head.append(style);
}
